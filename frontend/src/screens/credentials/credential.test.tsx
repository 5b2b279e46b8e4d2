import { credentialEndpoints } from '@reencuentro/contracts/credentials';
import { linkPaths } from '@reencuentro/contracts/links';
import { FakePushService } from '@reencuentro/dev/app/fake-push-service';
import { act, screen } from '@testing-library/react-native';

import { openPath } from '@/navigation/open-path';

import { addMember, pressButton, renderApp, submitSignIn } from '../../../testing/render-app';

test('the credential replaces an expired code, and shows none when the server issues none', async () => {
  const { api } = await renderApp({ pushService: new FakePushService() });
  addMember(api);
  api.addRoute(credentialEndpoints.getCredential, () => ({
    name: 'Ana Pérez',
    gradYear: 2005,
    memberNumber: '2005-00042',
    valid: true,
    checkedAt: '2025-03-01T12:00:00Z',
  }));
  let code = 'K7M2X9ACD';
  api.addRoute(credentialEndpoints.getCredentialCode, () => {
    if (!code) throw new Error('no code is available');
    return { code, remainingMs: 500 };
  });
  act(() => openPath(linkPaths.credential));
  await pressButton('Iniciar sesión');
  await submitSignIn();
  expect(await screen.findByText('K7M 2X9 ACD')).toBeOnTheScreen();
  expect(screen.getByLabelText('Código QR de la credencial')).toBeOnTheScreen();

  code = 'HJ34TVW56';
  expect(await screen.findByText('HJ3 4TV W56')).toBeOnTheScreen();

  code = undefined;
  expect(await screen.findByText(/^Última verificación: . de marzo de 2025/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Código QR de la credencial')).toBeNull();
});
