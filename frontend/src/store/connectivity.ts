import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOffline: false }));

export function setIsOffline(isOffline: boolean): void {
  if (useConnectivityStore.getState().isOffline !== isOffline)
    useConnectivityStore.setState({ isOffline });
}

/** True while the device has no network or the server does not answer. */
export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}
