import { serverPaths } from '@reencuentro/contracts/links';
import { Linking } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import type { ScreenProps } from '@/navigation/types';
import { getServices } from '@/services/registry';
import { downloadOwnData } from '@/store/account-data';
import { useCurrentUser } from '@/store/session';

const PUBLIC_PAGES = [
  { icon: 'law', label: 'Términos y normas', path: serverPaths.terms },
  { icon: 'shield-lock', label: 'Política de privacidad', path: serverPaths.privacy },
  { icon: 'question', label: 'Ayuda y contacto', path: serverPaths.support },
] as const;

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const user = useCurrentUser();
  return (
    <Screen title="Privacidad y cuenta">
      <ScrollContent>
        <Card title="Acceso" gap={0}>
          <MenuRow
            icon="mail"
            label="Cambiar correo"
            description={user.email}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
          <MenuRow
            icon="key"
            label="Cambiar contraseña"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Card>
        <Card title="Privacidad" gap={0}>
          {user.status === 'approved' && user.role !== 'admin' && (
            <MenuRow
              icon="blocked"
              label="Personas bloqueadas"
              onPress={() => navigation.navigate('BlockedMembers')}
            />
          )}
          <MenuRow
            icon="download"
            label="Descargar mis datos"
            description="Un archivo con todo lo que guardamos sobre ti"
            hasChevron={false}
            onPress={downloadOwnData}
          />
          <MenuRow
            icon="trash"
            label="Eliminar mi cuenta"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <Card title="Información" gap={0}>
          {PUBLIC_PAGES.map(({ path, ...row }) => (
            <MenuRow
              key={path}
              {...row}
              onPress={() => Linking.openURL(`${getServices().serverUrl}${path}`)}
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
