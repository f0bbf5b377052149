import type { ReactElement } from 'react';
import { useServices } from '../../services/appServices';
import { saveThemePreference, useThemeStore } from '../../stores/themeStore';
import { SegmentedControl } from '../common/SegmentedControl';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemePicker(): ReactElement {
  const { storage } = useServices();
  const preference = useThemeStore((state) => state.preference);
  return (
    <SegmentedControl
      label="Theme"
      options={THEME_OPTIONS}
      value={preference}
      onChange={(value) => saveThemePreference(storage, value)}
    />
  );
}
