import {
  notificationEndpoints,
  type NotificationPreferences,
  optionalCategories,
} from '@reencuentro/contracts/notifications';
import { useState } from 'react';

import { callApi } from '@/api/client';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { PushPermissionCard } from '@/components/notifications/PushPermissionCard';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { categoryDetails } from '@/constants/notifications';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useIsOffline } from '@/store/connectivity';

interface CategorySwitchProps {
  category: keyof NotificationPreferences;
  savedValue: boolean;
  onSaved: () => Promise<void>;
}

function CategorySwitch({ category, savedValue, onSaved }: CategorySwitchProps) {
  const isOffline = useIsOffline();
  const [requestedValue, setRequestedValue] = useState(savedValue);
  const [saveValue, isSaving] = useAction(async (value: boolean) => {
    setRequestedValue(value);
    await callApi(notificationEndpoints.updateNotificationPreferences, {
      body: { [category]: value },
    });
    await onSaved();
  });
  return (
    <SwitchRow
      {...categoryDetails[category]}
      value={isSaving ? requestedValue : savedValue}
      onChange={saveValue}
      isDisabled={isOffline}
    />
  );
}

export function NotificationSettingsScreen() {
  const query = useQuery(
    notificationEndpoints.getNotificationPreferences,
    {},
    { isPersistent: true },
  );
  return (
    <Screen title="Ajustes de notificaciones">
      <ScrollContent>
        <PushPermissionCard explainsDenial />
        <QueryView query={query}>
          {(preferences) => (
            <Card title="Avisos" gap={4}>
              <Text variant="caption" color="secondaryText">
                Lo que apagues dejará de sonar, pero seguirá en tu lista de notificaciones.
              </Text>
              {optionalCategories.map((category) => (
                <CategorySwitch
                  key={category}
                  category={category}
                  savedValue={preferences[category]}
                  onSaved={query.refetch}
                />
              ))}
            </Card>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
