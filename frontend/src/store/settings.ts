import AsyncStorage from '@react-native-async-storage/async-storage';
import type { School } from '@reencuentro/contracts/school';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'auto' | 'light' | 'dark';

interface SettingsState {
  appearance: Appearance;
  /** Null until the server has answered once; a session never starts without it. */
  school: School | null;
}

/** State that belongs to the device and outlives a sign-out. */
export const useSettingsStore = create<SettingsState>()(
  persist((): SettingsState => ({ appearance: 'auto', school: null }), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** For screens behind the sign-in. */
export function useSchool(): School {
  const school = useSettingsStore((state) => state.school);
  if (!school) throw new Error('useSchool was called without a session');
  return school;
}
