import { create } from 'zustand';
import { buildDeviceKey, readJson } from '../offline/storageKeys';
import type { KeyValueStorage } from '../services/storage';
import type { ThemePreference } from '../styles/theme';

const THEME_KEY = buildDeviceKey('theme');

export const useThemeStore = create<{ preference: ThemePreference }>(() => ({
  preference: 'system',
}));

export async function restoreThemePreference(storage: KeyValueStorage): Promise<void> {
  const preference = await readJson<ThemePreference>(storage, THEME_KEY);
  useThemeStore.setState({ preference: preference ?? 'system' });
}

export function saveThemePreference(storage: KeyValueStorage, preference: ThemePreference): void {
  useThemeStore.setState({ preference });
  void storage.setItem(THEME_KEY, JSON.stringify(preference));
}
