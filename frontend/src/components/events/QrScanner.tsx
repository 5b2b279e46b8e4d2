import { Camera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { useAction } from '@/hooks/useAction';

import { loadQrDecoder } from './qr-decoder';

// The camera reports a code many times a second. It counts again after this long out of view.
const REPEAT_DELAY_MS = 4000;

const failures = {
  denied: {
    title: 'Permite el acceso a la cámara',
    message:
      'Reencuentro la usa solo para leer el QR de las credenciales. También puedes escribir el código.',
  },
  unavailable: {
    title: 'No pudimos iniciar el lector',
    message: 'Revisa tu conexión y que otra aplicación no esté usando la cámara.',
  },
};

type ScannerStatus = 'starting' | 'ready' | keyof typeof failures;

const useStyles = createStyles((colors) => ({
  preview: {
    height: 240,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.chipBackground,
  },
}));

async function prepareScanner(): Promise<ScannerStatus> {
  try {
    const [permission] = await Promise.all([
      Camera.requestCameraPermissionsAsync(),
      loadQrDecoder(),
    ]);
    return permission.granted ? 'ready' : 'denied';
  } catch {
    return 'unavailable';
  }
}

/** Calls `onScan` once for each code that is held up to the camera. Import it on demand. */
export default function QrScanner({ onScan }: { onScan: (text: string) => Promise<void> }) {
  const styles = useStyles();
  const [status, setStatus] = useState<ScannerStatus>('starting');
  const lastSeenTimesRef = useRef(new Map<string, number>());
  const [submitCode] = useAction((text: string) => {
    lastSeenTimesRef.current.set(text, Date.now());
    return onScan(text);
  });

  useEffect(() => {
    if (status === 'starting') void prepareScanner().then(setStatus);
  }, [status]);

  function handleDetection({ data: text }: { data: string }) {
    const lastSeenTime = lastSeenTimesRef.current.get(text) ?? 0;
    if (Date.now() - lastSeenTime < REPEAT_DELAY_MS) lastSeenTimesRef.current.set(text, Date.now());
    else submitCode(text);
  }

  if (status === 'denied' || status === 'unavailable') {
    return (
      <>
        <EmptyState
          {...failures[status]}
          icon="device-camera"
          action={{ label: 'Reintentar', variant: 'outline', onPress: () => setStatus('starting') }}
        />
        {status === 'denied' && Platform.OS !== 'web' && (
          <Button label="Abrir ajustes" onPress={openSettings} />
        )}
      </>
    );
  }
  return (
    <View style={styles.preview}>
      <ActivityIndicator aria-hidden />
      {status === 'ready' && (
        <CameraView
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleDetection}
          onMountError={() => setStatus('unavailable')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
