import {
  buildVerificationUrl,
  CREDENTIAL_CODE_LIFETIME_MS,
} from '@reencuentro/contracts/credentials';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { useSchool } from '@/store/settings';

import { useLiveCode } from './useLiveCode';

const QR_SIZE = 168;
const QR_MARGIN = 20;
const FRAME_SIZE = QR_SIZE + 2 * QR_MARGIN;

const useStyles = createStyles((colors) => ({
  // Scanners need dark modules on white in both themes.
  frame: {
    padding: QR_MARGIN,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.onBackdrop,
  },
  code: { fontSize: 26, lineHeight: 34, letterSpacing: 2 },
  countdown: { width: FRAME_SIZE },
  seconds: { fontVariant: ['tabular-nums'] },
}));

/** The changing code as a QR and as text. `fallback` shows while the server fails to issue one. */
export function LiveCode({ fallback }: { fallback: ReactNode }) {
  const styles = useStyles();
  const { publicUrl } = useSchool();
  const { code, remainingMs, hasFailed } = useLiveCode();
  if (hasFailed) return fallback;
  if (!code) {
    return (
      <Column role="progressbar" aria-label="Cargando el código" align="center" gap={10}>
        <Skeleton width={FRAME_SIZE} height={FRAME_SIZE} radius={metrics.cardRadius} />
        <Skeleton width={FRAME_SIZE} height={34} />
        <Skeleton width={FRAME_SIZE} height={34} />
      </Column>
    );
  }
  return (
    <Column align="center" gap={10}>
      <View accessible role="img" aria-label="Código QR de la credencial" style={styles.frame}>
        <QRCode value={buildVerificationUrl(publicUrl, code)} size={QR_SIZE} />
      </View>
      <Text variant="display" align="center" selectable style={styles.code}>
        {code.replace(/.{3}(?!$)/g, '$& ')}
      </Text>
      <Column gap={10} style={styles.countdown}>
        <ProgressBar
          label="Tiempo restante del código"
          fraction={remainingMs / CREDENTIAL_CODE_LIFETIME_MS}
        />
        <Text variant="caption" color="secondaryText" align="center" style={styles.seconds}>
          {`El código cambia en ${Math.ceil(remainingMs / 1000)} s`}
        </Text>
      </Column>
    </Column>
  );
}
