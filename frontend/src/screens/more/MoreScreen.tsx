import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { confirmSignOut } from '@/components/accounts/confirm-sign-out';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabHeader } from '@/components/layout/TabHeader';
import { HeadlineRow } from '@/components/members/HeadlineRow';
import { useWaitingWork } from '@/components/more/useWaitingWork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import type { Option } from '@/components/ui/SegmentedControl';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { useCurrentUser, useIsAdmin } from '@/store/session';
import { type Appearance, useSettingsStore } from '@/store/settings';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'auto', label: 'Automática' },
  { value: 'light', label: 'Clara' },
  { value: 'dark', label: 'Oscura' },
];

export function MoreScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isAdmin = useIsAdmin();
  const appearance = useSettingsStore((state) => state.appearance);
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);
  const waitingWork = useWaitingWork();

  return (
    <Screen>
      <ScrollContent>
        <TabHeader title="Más" />
        <Card>
          <HeadlineRow member={user} details={['Ver y editar mi perfil']}>
            {user.memberNumber !== null && (
              <Button
                label="Credencial"
                icon="id-badge"
                size="small"
                onPress={() => navigation.navigate('Credential')}
              />
            )}
          </HeadlineRow>
        </Card>
        <Card title="Comunidad" gap={0}>
          <MenuRow icon="image" label="Galería" onPress={() => navigation.navigate('Albums')} />
          <MenuRow
            icon="briefcase"
            label="Oportunidades"
            onPress={() => navigation.navigate('Opportunities')}
          />
          <MenuRow
            icon="people"
            label="Mis conexiones"
            onPress={() => navigation.navigate('Connections')}
          />
          {isAdmin && (
            <MenuRow
              icon="shield-check"
              label="Administración"
              badgeCount={waitingWork.totalCount}
              onPress={() => navigation.navigate('Admin')}
            />
          )}
        </Card>
        <Card title="Ajustes" gap={0}>
          <MenuRow
            icon="bell"
            label="Notificaciones"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <MenuRow
            icon="moon"
            label="Apariencia"
            value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
            onPress={() => setIsChoosingAppearance(true)}
          />
          <MenuRow
            icon="lock"
            label="Privacidad y cuenta"
            onPress={() => navigation.navigate('Account')}
          />
          <MenuRow icon="sign-out" label="Cerrar sesión" isDestructive onPress={confirmSignOut} />
        </Card>
      </ScrollContent>
      {isChoosingAppearance && (
        <SelectSheet
          title="Apariencia"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onSelect={(value) => useSettingsStore.setState({ appearance: value })}
          onClose={() => setIsChoosingAppearance(false)}
        />
      )}
    </Screen>
  );
}
