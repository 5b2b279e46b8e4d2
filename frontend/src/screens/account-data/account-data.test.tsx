import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openPath } from '@/navigation/open-path';

import { addMember, pressButton, renderApp, submitSignIn } from '../../../testing/render-app';

test("the account screen opens the school's terms and asks for the password before deleting", async () => {
  addMember((await renderApp()).api);
  act(() => openPath('/account'));
  await pressButton('Iniciar sesión');
  await submitSignIn();
  await pressButton('Términos y normas');
  expect(Linking.openURL).toHaveBeenCalledWith('https://losalamos.example/terms');

  await pressButton('Eliminar mi cuenta');
  expect(await screen.findByLabelText('Contraseña')).toBeOnTheScreen();
});
