import { useNavigation } from '@react-navigation/native';
import { accountEndpoints } from '@reencuentro/contracts/accounts';
import { useState } from 'react';

import { callApi } from '@/api/client';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { EmailCodeForm } from './EmailCodeForm';

/** Lets an applicant confirm the address of the application, or correct it. */
export function EmailConfirmation({ email }: { email: string }) {
  const navigation = useNavigation();
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode() {
    await callApi(accountEndpoints.requestEmailConfirmation);
    setIsCodeSent(true);
  }

  return (
    <Column gap={8}>
      {isCodeSent ? (
        <EmailCodeForm email={email} onResend={sendCode} onConfirmed={() => setIsCodeSent(false)} />
      ) : (
        <>
          <Text color="secondaryText">
            Confirma tu correo: ayuda a la oficina a verificarte y asegura que recibas la respuesta.
          </Text>
          <Button label="Enviarme un código" icon="mail" requiresNetwork onPress={sendCode} />
        </>
      )}
      <Button
        label="Corregir mi correo"
        variant="link"
        onPress={() => navigation.navigate('ChangeEmail')}
      />
    </Column>
  );
}
