import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/store/session';

/** Invites a member whose profile is still empty to complete it, until they do or dismiss it. */
export function ProfilePrompt() {
  const navigation = useNavigation();
  const { id, gradYear, photoKey, career, jobTitle, company, bio } = useCurrentUser();
  const storageKey = `profile-prompt-dismissed:${id}`;
  // Hidden until the stored choice is known, so that a dismissed card never flashes.
  const [isDismissed, setIsDismissed] = useState(true);
  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((value) => setIsDismissed(value !== null));
  }, [storageKey]);

  const hasProfile = [photoKey, career, jobTitle, company, bio].some(Boolean);
  if (isDismissed || hasProfile || gradYear === null) return null;

  function dismissPrompt() {
    setIsDismissed(true);
    return AsyncStorage.setItem(storageKey, 'true');
  }

  return (
    <Card title="Completa tu perfil" gap={10}>
      <Text color="secondaryText">
        Con tu foto, tu apodo y tu carrera, a tus compañeros les será más fácil encontrarte.
      </Text>
      <ButtonRow
        buttons={[
          { label: 'Ahora no', variant: 'outline', onPress: dismissPrompt },
          { label: 'Completar', onPress: () => navigation.navigate('EditProfile') },
        ]}
      />
    </Card>
  );
}
