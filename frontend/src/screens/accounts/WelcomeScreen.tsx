import { StyleSheet } from 'react-native';

import { Logo } from '@/components/accounts/Logo';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/types';
import { useSettingsStore } from '@/store/settings';

const HIGHLIGHTS: { icon: IconName; text: string }[] = [
  { icon: 'people', text: 'Encuentra a tus compañeros de promoción' },
  { icon: 'calendar', text: 'Súmate a los encuentros y sigue la copa' },
  { icon: 'id-badge', text: 'Lleva tu credencial y usa sus beneficios' },
];

const styles = StyleSheet.create({
  introduction: { paddingVertical: 20 },
  icon: { width: 24, textAlign: 'center' },
});

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const schoolName = useSettingsStore((state) => state.school?.name);
  return (
    <Screen>
      <ScrollContent isCentered>
        <Column gap={10} align="center" style={styles.introduction}>
          <Logo size={96} />
          <Text role="heading" variant="display">
            Reencuentro
          </Text>
          <Text
            variant="subtitle"
            align="center"
          >{`La red privada de exalumnos\n${schoolName ?? ''}`}</Text>
        </Column>
        <Card gap={16}>
          {HIGHLIGHTS.map(({ icon, text }) => (
            <Row key={icon} gap={12}>
              <Icon name={icon} color="primaryText" style={styles.icon} />
              <Column isFlexible>
                <Text>{text}</Text>
              </Column>
            </Row>
          ))}
          <Column gap={10}>
            <Button label="Iniciar sesión" onPress={() => navigation.navigate('SignIn')} />
            <Button
              label="Crear cuenta"
              variant="outline"
              onPress={() => navigation.navigate('Register')}
            />
          </Column>
          <Text variant="caption" color="secondaryText" align="center">
            La oficina de exalumnos verifica cada cuenta.
          </Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
