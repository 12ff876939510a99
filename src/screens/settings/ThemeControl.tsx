import type { ReactNode } from 'react';

import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import type { ThemePreference } from '../../domain/settings';
import { useAppStore } from '../../hooks/useAppStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeControl(): ReactNode {
  const preference = useAppStore('settings', (settings) => settings.theme);
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label="Theme"
      segmentRole="radio"
      options={THEME_OPTIONS}
      value={preference}
      onChange={(theme) => updateSettings({ theme })}
    />
  );
}
