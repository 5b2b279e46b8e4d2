import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { requestPushPermission } from '@/store/notification-delivery';
import { useNotificationStore } from '@/store/notifications';

/** Asks for the system permission where its purpose is evident, never at start-up. */
export function PushPermissionCard({ explainsDenial }: { explainsDenial?: boolean }) {
  const permission = useNotificationStore((state) => state.permission);
  if (permission === 'undetermined') {
    return (
      <Card>
        <Text>Entérate al momento cuando te mencionen o haya un encuentro nuevo.</Text>
        <Button
          label="Activar avisos"
          icon="bell"
          requiresNetwork
          onPress={requestPushPermission}
        />
      </Card>
    );
  }
  if (permission !== 'denied' || !explainsDenial) return null;
  return (
    <Card>
      <Text>
        Este dispositivo tiene bloqueados los avisos de Reencuentro. Puedes permitirlos en sus
        ajustes.
      </Text>
      {Platform.OS !== 'web' && (
        <Button label="Abrir ajustes" variant="outline" onPress={openSettings} />
      )}
    </Card>
  );
}
