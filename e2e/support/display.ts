import type { Page, ViewportSize } from '@playwright/test';

import type { ColorScheme } from '../../src/constants/colors';
import { TEXT_SCALE_MAX } from '../../src/constants/limits';
import { waitForStableLayout } from './waitForStableLayout';

interface Device {
  viewport: ViewportSize;
  insets: keyof typeof SAFE_AREA_INSETS;
}

export const DEVICES = {
  'small-phone': { viewport: { width: 320, height: 568 }, insets: 'none' },
  'large-phone': { viewport: { width: 390, height: 844 }, insets: 'notch' },
  'tablet-portrait': { viewport: { width: 820, height: 1180 }, insets: 'none' },
  'tablet-landscape': { viewport: { width: 1180, height: 820 }, insets: 'none' },
} satisfies Record<string, Device>;

/** The heights of the system bars that the preview's fake display reports. */
export const SAFE_AREA_INSETS = { none: { top: 0, bottom: 0 }, notch: { top: 47, bottom: 34 } };

export type DeviceName = keyof typeof DEVICES;

export interface Display {
  deviceName: DeviceName;
  theme: ColorScheme;
  /** The part above the app's maximum comes from the system font scale. */
  effectiveTextScale: number;
}

/** Returns every combination of the given values. */
export function combineDisplays(
  deviceNames: DeviceName[],
  effectiveTextScales: number[],
  themes: ColorScheme[],
): Display[] {
  return deviceNames.flatMap((deviceName) =>
    effectiveTextScales.flatMap((effectiveTextScale) =>
      themes.map((theme) => ({ deviceName, effectiveTextScale, theme })),
    ),
  );
}

/** Returns, for example, "small-phone-150-dark". */
export function formatDisplayName({ deviceName, effectiveTextScale, theme }: Display): string {
  return `${deviceName}-${Math.round(effectiveTextScale * 100)}-${theme}`;
}

/** Resizes and rescales the running app, which keeps its navigation and form state. */
export async function applyDisplay(page: Page, display: Display): Promise<void> {
  const { viewport, insets } = DEVICES[display.deviceName];
  const textScale = Math.min(display.effectiveTextScale, TEXT_SCALE_MAX);
  const settings = { theme: display.theme, textScale };
  const displayState = { insets, systemFontScale: display.effectiveTextScale / textScale };

  await page.setViewportSize(viewport);
  await page.evaluate(
    async ({ settings, displayState }) => {
      window.someplace.fakes.display.state.setState(displayState);
      await window.someplace.services.settingsRepository.updateSettings(settings);
    },
    { settings, displayState },
  );
  await waitForStableLayout(page);
}
