import { FakePushService } from '@reencuentro/dev/app/fake-push-service';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { clearSession } from '@/store/session';
import { signOut } from '@/store/session-actions';

import {
  addMember,
  fillField,
  pressButton,
  renderApp,
  submitSignIn,
} from '../../../testing/render-app';

const COMPOSER_LABEL = '¿Qué quieres compartir?';

async function signInAndOpenComposer() {
  await pressButton('Iniciar sesión');
  await submitSignIn();
  await pressButton('Publicar');
  return screen.findByLabelText(COMPOSER_LABEL);
}

test('denied photo access explains why it is needed and opens the settings', async () => {
  const { api } = await renderApp({ mediaPicker: { pickMedia: async () => 'denied' } });
  addMember(api);
  await signInAndOpenComposer();
  await pressButton('Agregar fotos');

  expect(await screen.findByText(/para que elijas qué fotos/)).toBeOnTheScreen();
  await pressButton('Abrir ajustes');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('a draft outlives an involuntary sign-out but not a voluntary one', async () => {
  addMember((await renderApp()).api);
  await signInAndOpenComposer();
  await fillField(COMPOSER_LABEL, 'A medio escribir');

  await act(async () => clearSession());
  expect(await signInAndOpenComposer()).toHaveDisplayValue('A medio escribir');
  await act(async () => signOut());
  expect(await signInAndOpenComposer()).toHaveDisplayValue('');
});

test('a notification tapped while signed out opens its target after sign-in', async () => {
  const pushService = new FakePushService();
  await pushService.requestPermission();
  addMember((await renderApp({ pushService })).api);
  act(() =>
    pushService.emitOpen({
      id: '1',
      category: 'wall',
      title: '',
      body: '',
      targetRoute: '/posts/1',
    }),
  );
  await pressButton('Iniciar sesión');
  await submitSignIn();

  expect(await screen.findByText('Esta publicación ya no está disponible')).toBeOnTheScreen();
  expect(pushService.isRegistered).toBe(true);
  await act(async () => signOut());
  expect(pushService.isRegistered).toBe(false);
});
