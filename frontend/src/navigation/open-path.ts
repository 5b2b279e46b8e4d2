import { create } from 'zustand';

export const useRequestedPathStore = create<{ path?: string }>(() => ({}));

/** Opens an app path such as `/posts/<id>`: now, or as soon as a member has signed in. */
export function openPath(path: string): void {
  useRequestedPathStore.setState({ path });
}
