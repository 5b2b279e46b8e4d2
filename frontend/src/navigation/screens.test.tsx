import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { buildPath } from '@reencuentro/contracts/links';
import { screenSamples } from '@reencuentro/dev/testing/screen-samples';
import { act, screen } from '@testing-library/react-native';

import { createLinkingOptions } from './linking';
import { routeEntriesByAudience } from './RootNavigator';
import { tabs } from './routes';
import { pressButton } from '../../testing/render-app';
import {
  openSamplePath,
  renderSampleApp,
  sampleData,
  waitForRequests,
} from '../../testing/render-sample';

function getSampleState({ audience, path }) {
  const { config } = createLinkingOptions(routeEntriesByAudience[audience]);
  return getStateFromPath(buildPath(path, sampleData.params), config);
}

function getStackNavigation() {
  return screen.UNSAFE_root.findAll(({ props }) => props.navigation?.push)[0].props.navigation;
}

/** React Native rejects these on a device, but not in Jest. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text' || node.type === 'TextInput') return [];
  return (node.children ?? []).flatMap(listStringsOutsideText);
}

beforeEach(() => jest.spyOn(console, 'error').mockClear());
afterEach(() => {
  // A real timer, such as the credential's countdown, may fire between two act() scopes.
  const errors = console.error.mock.calls.filter(
    ([message]) => !/not wrapped in act/.test(message),
  );
  expect(errors).toEqual([]);
});

test('every route has a path in screenSamples', () => {
  const stackRouteNames = Object.values(routeEntriesByAudience)
    .flat()
    .map(([name]) => name);
  const routeNames = [...stackRouteNames, ...tabs.map(({ name }) => name)];
  const sampledNames = screenSamples.map((sample) => findFocusedRoute(getSampleState(sample)).name);

  expect(new Set(['Tabs', ...sampledNames])).toEqual(new Set(routeNames));
});

test.each(screenSamples)('$path renders for the $audience', async (sample) => {
  await renderSampleApp(sample.audience);
  const state = getSampleState(sample);
  await act(async () => getStackNavigation().reset({ routes: state.routes.slice(-1) }));
  await waitForRequests();

  expect(findFocusedRoute(getStackNavigation().getState()).name).toBe(findFocusedRoute(state).name);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
  expect(screen.queryByLabelText('Cargando')).not.toBeOnTheScreen();
  expect(screen.queryByText(/Algo salió mal|No pudimos|Sin conexión/)).not.toBeOnTheScreen();
});

test('a link to another item pushes a screen, and never reorders the stack', async () => {
  const otherId = sampleData.params.member;
  const ownId = sampleData.sessions.member.user.id;
  await renderSampleApp('member');
  for (const id of [otherId, ownId, ownId, otherId]) await openSamplePath(`/members/${id}`);

  const [, ...routes] = getStackNavigation().getState().routes;
  expect(routes.map(({ params }) => params.id)).toEqual([otherId, ownId, otherId]);
});

test.each([
  ['/profile/edit', 'País: Chile'],
  ['/members', 'País'],
])('a sheet with a list opens from the scroll view of %s', async (path, buttonName) => {
  await renderSampleApp('member');
  await openSamplePath(path);
  await pressButton(buttonName);
  expect(screen.getByRole('radio', { name: 'Alemania' })).toBeOnTheScreen();

  await pressButton('Cerrar');
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});
