import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '@/theme/tokens';

export type ThemeChoice = Scheme | 'system';

export const useAppearanceStore = create(
  persist<{ theme: ThemeChoice }>(() => ({ theme: 'system' }), {
    name: 'roomtone/appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
