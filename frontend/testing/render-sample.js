import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildPath } from '@reencuentro/contracts/links';
import { InMemoryTokenStorage } from '@reencuentro/dev/app/in-memory-token-storage';
import { act, render, screen } from '@testing-library/react-native';
import { getAdapter } from 'axios/dist/node/axios.cjs';

import { App } from '@/App';
import { openPath } from '@/navigation/open-path';
import { deviceServices } from '@/services/device-services';
import { setServices } from '@/services/registry';
import { clearSession, useSessionStore, useTokenStore } from '@/store/session';
import { useSettingsStore } from '@/store/settings';

const IDLE_INTERVAL_MS = 40;

export const sampleData = JSON.parse(process.env.SAMPLE_DATA);
const requests = [];

/** Waits until the app has sent no new request for an interval; rejects if one of them failed. */
export async function waitForRequests() {
  do {
    await act(async () => {
      await Promise.all(requests.splice(0));
      await new Promise((resolve) => setTimeout(resolve, IDLE_INTERVAL_MS));
    });
  } while (requests.length > 0);
}

function sendHttpRequest(config) {
  // Jest blocks the event loop for longer than the app's timeout while it transforms a library.
  const request = getAdapter('http')({ ...config, proxy: false, timeout: 0 });
  requests.push(request);
  return request;
}

export async function openSamplePath(path) {
  act(() => openPath(buildPath(path, sampleData.params)));
  await waitForRequests();
}

/** Renders the whole app against the real server, signed in with the test login of `audience`. */
export async function renderSampleApp(audience) {
  const services = {
    ...deviceServices,
    serverUrl: sampleData.serverUrl,
    httpAdapter: sendHttpRequest,
    tokenStorage: new InMemoryTokenStorage(),
  };
  setServices(services);
  clearSession();
  await AsyncStorage.clear();
  const { token, user = null } = sampleData.sessions[audience] ?? {};
  useSettingsStore.setState({ school: sampleData.school });
  useTokenStore.setState({ token });
  useSessionStore.setState({ user });
  render(<App services={services} />);
  await screen.findAllByRole('heading');
}
