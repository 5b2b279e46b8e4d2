import AsyncStorage from '@react-native-async-storage/async-storage';
import { InMemoryAccountApi } from '@reencuentro/dev/app/in-memory-account-api';
import { InMemoryTokenStorage } from '@reencuentro/dev/app/in-memory-token-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { deviceServices } from '@/services/device-services';
import { setServices } from '@/services/registry';
import { clearSession } from '@/store/session';

configure({ asyncUtilTimeout: 20_000 });

export const MEMBER_LOGIN = { email: 'ana@example.com', password: 'ocho letras' };

/** Renders the whole app, signed out, against the in-memory account API. */
export async function renderApp(serviceOverrides = {}) {
  const resetCodes = [];
  const api = new InMemoryAccountApi((code) => resetCodes.push(code));
  const services = {
    ...deviceServices,
    serverUrl: 'https://losalamos.example',
    httpAdapter: api.adapter,
    tokenStorage: new InMemoryTokenStorage(),
    ...serviceOverrides,
  };
  setServices(services);
  clearSession();
  await AsyncStorage.clear();
  render(<App services={services} />);
  await screen.findByText(/Colegio Los Álamos/);
  return { api, services, resetCodes };
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function addMember(api, fields = {}) {
  const { email, password } = MEMBER_LOGIN;
  return api.addAccount(
    { email, fullName: 'Ana Pérez', gradYear: 2005, status: 'approved', ...fields },
    password,
  );
}

/** From the sign-in screen. */
export async function submitSignIn(password = MEMBER_LOGIN.password) {
  await fillField('Correo electrónico', MEMBER_LOGIN.email);
  await fillField('Contraseña', password);
  await pressButton('Iniciar sesión');
}
