import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { refreshCurrentUser } from '@/store/session-actions';

import {
  addMember,
  fillField,
  MEMBER_LOGIN,
  pressButton,
  renderApp,
  submitSignIn,
} from '../../../testing/render-app';

async function selectOption(label, query, optionName) {
  await pressButton(label);
  await fillField('Buscar', query);
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

test('an applicant registers, waits and reaches the wall after approval', async () => {
  const { api, services } = await renderApp();
  await pressButton('Crear cuenta');
  await fillField('Nombre completo', 'Ana Pérez');
  await fillField('Correo electrónico', MEMBER_LOGIN.email);
  await fillField('Contraseña', 'corta');
  await selectOption('Año de egreso', '2005', '2005');
  await selectOption('País', 'peru', 'Perú');
  await fillField('Ciudad', 'Lima');
  await pressButton('Enviar solicitud');
  expect(await screen.findByText('Escribe al menos 8 caracteres.')).toBeOnTheScreen();

  await fillField('Contraseña', MEMBER_LOGIN.password);
  await pressButton('Enviar solicitud');
  expect(await screen.findByText('Solicitud en revisión')).toBeOnTheScreen();

  const [token] = api.sessions.keys();
  expect(await services.tokenStorage.getItem('tokens')).toContain(token);
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain(token);

  api.accounts.get(MEMBER_LOGIN.email).user.status = 'approved';
  expect(await screen.findByRole('tab', { name: 'Muro' })).toBeSelected();
});

test('a member resets the password and only the new one signs in', async () => {
  const { api, resetCodes } = await renderApp();
  addMember(api);
  await pressButton('Iniciar sesión');
  await pressButton('¿Olvidaste tu contraseña?');
  await fillField('Correo de tu cuenta', MEMBER_LOGIN.email);
  await pressButton('Enviar código');
  await fillField('Contraseña nueva', 'otra contraseña');
  await fillField('Código de 6 dígitos', resetCodes[0]);
  await pressButton('Guardar contraseña');

  await submitSignIn();
  expect(await screen.findByText('El correo o la contraseña no son correctos.')).toBeOnTheScreen();
  await submitSignIn('otra contraseña');
  expect(await screen.findByRole('tab', { name: 'Muro' })).toBeSelected();
});

test('a suspended member is signed out by the next request', async () => {
  const { api } = await renderApp();
  const { user } = addMember(api);
  await pressButton('Iniciar sesión');
  await submitSignIn();
  await screen.findByRole('tab', { name: 'Muro' });

  user.status = 'suspended';
  await act(() => refreshCurrentUser().catch(() => undefined));
  expect(await screen.findByRole('button', { name: 'Crear cuenta' })).toBeOnTheScreen();
});
