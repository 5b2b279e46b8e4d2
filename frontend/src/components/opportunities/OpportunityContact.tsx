import { type ContactLink, findContactLink } from '@reencuentro/contracts/contact-links';
import { Linking } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/utils/toast';

const buttonsByKind: Record<ContactLink['kind'], Pick<ButtonProps, 'label' | 'icon'>> = {
  email: { label: 'Escribir un correo', icon: 'mail' },
  phone: { label: 'Llamar', icon: 'device-mobile' },
  web: { label: 'Abrir el sitio', icon: 'link-external' },
};

async function openContactLink({ url }: ContactLink): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast('Este dispositivo no puede abrir el contacto. Cópialo para usarlo.', 'error');
  }
}

export function OpportunityContact({ contact }: { contact: string }) {
  const link = findContactLink(contact);
  return (
    <Card title="Contacto">
      <Text selectable>{link ? contact : <LinkedText text={contact} />}</Text>
      {link && <Button {...buttonsByKind[link.kind]} onPress={() => openContactLink(link)} />}
    </Card>
  );
}
