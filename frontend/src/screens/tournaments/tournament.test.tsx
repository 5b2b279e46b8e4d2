import { FakePushService } from '@reencuentro/dev/app/fake-push-service';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { openPath } from '@/navigation/open-path';

import {
  addMember,
  fillField,
  pressButton,
  renderApp,
  submitSignIn,
} from '../../../testing/render-app';

const tournament = {
  id: 'cup',
  name: 'Copa de Verano',
  season: '2027',
  sport: 'Fútbol',
  status: 'active',
  championName: null,
  ownTeamId: null,
  teamCount: 2,
};
const final = {
  id: 'final',
  tournamentId: tournament.id,
  homeTeamId: '00000000-0000-4000-8000-000000000001',
  homeTeamName: 'Osos',
  awayTeamId: '00000000-0000-4000-8000-000000000002',
  awayTeamName: 'Pumas',
  startsAt: '2026-03-07T13:00:00.000Z',
  stage: 'final',
  status: 'played',
  homeScore: 1,
  awayScore: 1,
  homePenalties: 4,
  awayPenalties: 3,
};
const responsesByUrl = {
  '/tournaments/cup': tournament,
  '/tournaments/cup/matches': { items: [final], nextCursor: null },
  '/matches/final': final,
};

test('correcting a level final to a win sends the result without its shoot-out', async () => {
  const httpAdapter = jest.fn();
  const { api, services } = await renderApp({ pushService: new FakePushService() });
  services.httpAdapter = httpAdapter.mockImplementation(async (config) =>
    config.url in responsesByUrl
      ? { status: 200, data: responsesByUrl[config.url], headers: {}, config }
      : api.adapter(config),
  );
  addMember(api, { role: 'admin' });
  act(() => openPath('/tournaments/cup?tab=matches&view=results'));
  await pressButton('Iniciar sesión');
  await submitSignIn();

  await pressButton('Corregir resultado');
  expect(screen.getByText('Penales de Osos')).toBeOnTheScreen();
  fireEvent.press(within(screen.getByLabelText('Osos')).getByRole('radio', { name: '2' }));
  await fillField('Pumas: otro marcador', '12');
  expect(screen.queryByText('Penales de Osos')).toBeNull();
  await pressButton('Guardar resultado');

  await waitFor(() => {
    const [request] = httpAdapter.mock.calls.find(([{ method }]) => method === 'patch');
    expect(JSON.parse(request.data)).toEqual({
      status: 'played',
      homeScore: 2,
      awayScore: 12,
      homePenalties: null,
      awayPenalties: null,
    });
  });
});
