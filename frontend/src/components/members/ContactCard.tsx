import { normalizePhone } from '@reencuentro/contracts/accounts';
import type { Profile } from '@reencuentro/contracts/members';
import { Linking } from 'react-native';

import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';

/** The ways to reach another member, which only their connections see. */
export function ContactCard({ profile: { connectionState, email, phone } }: { profile: Profile }) {
  const isConnected = connectionState === 'connected';
  if (!isConnected || (!email && !phone)) {
    return (
      <Card title="Contacto" gap={6}>
        <Text color="secondaryText">
          {isConnected
            ? 'Aún no comparte su correo ni su teléfono. Puedes escribirle en el muro con una mención (@).'
            : 'Cuando conecten, verás aquí el correo y el teléfono que comparta.'}
        </Text>
      </Card>
    );
  }
  return (
    <Card title="Contacto" gap={0}>
      {phone !== undefined && (
        <>
          <MenuRow
            icon="comment"
            label="Escribir por WhatsApp"
            onPress={() => Linking.openURL(`https://wa.me/${normalizePhone(phone).slice(1)}`)}
          />
          <MenuRow
            icon="device-mobile"
            label="Llamar"
            description={phone}
            onPress={() => Linking.openURL(`tel:${normalizePhone(phone)}`)}
          />
        </>
      )}
      {email !== undefined && (
        <MenuRow
          icon="mail"
          label="Enviar un correo"
          description={email}
          onPress={() => Linking.openURL(`mailto:${email}`)}
        />
      )}
    </Card>
  );
}
