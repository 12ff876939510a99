// Jest has no layout engine. e2e/flows/textSize.spec.ts and the layout audit measure the pixels.
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { PALETTES } from '../../src/constants/colors';
import { createPlace } from '../support/factories';
import { createTestDevice, renderApp } from '../support/renderApp';
import { adjustSlider, getSlider, startSliderDrag, tapSlider } from '../support/slider';
import { enterText, performAction, pressButton, selectTab } from '../support/userActions';

const SLIDER_LABEL = 'Text size';
const PREVIEW_NAME = 'Corner Noodle Bar';
const LONG_NAME = 'Donaudampfschifffahrtsgesellschaft'.padEnd(120, ' und Söhne');

function getStyle(element) {
  return StyleSheet.flatten(element.props.style);
}

function getFontSize(text: string) {
  return getStyle(screen.getAllByText(text)[0]).fontSize;
}

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await selectTab('Settings');
  return app;
}

describe('after setting the slider to 150%', () => {
  beforeEach(async () => {
    await openSettings({ places: [createPlace({ name: LONG_NAME, countryCode: 'AT' })] });
    await tapSlider(SLIDER_LABEL, 1);
    await selectTab('Places');
  });

  test('the list’s title, search field, chips, headers and rows scale', () => {
    expect({
      title: getFontSize('Places'),
      searchField: getStyle(screen.getByLabelText('Search your places')).fontSize,
      chip: getFontSize('All'),
      header: getFontSize('Austria'),
      row: getFontSize(LONG_NAME),
      tab: getFontSize('Settings'),
    }).toEqual({ title: 45, searchField: 24, chip: 21, header: 25.5, row: 24, tab: 18 });
  });

  test('a row title has no line limit', () => {
    expect(screen.getByText(LONG_NAME)).not.toHaveProp('numberOfLines');
  });

  test('only the icon-only add button has a fixed height', () => {
    const fixedHeightButtons = screen
      .getAllByRole('button')
      .filter((button) => getStyle(button).height ?? getStyle(button).maxHeight);

    expect(fixedHeightButtons.map((button) => button.props.accessibilityLabel)).toEqual([
      'Add a place',
    ]);
  });
});

test('during a drag only the preview changes', async () => {
  await openSettings();

  await startSliderDrag(SLIDER_LABEL, 1);

  expect([getFontSize(PREVIEW_NAME), getFontSize('About')]).toEqual([24, 16]);
});

test('the app follows when the drag is released', async () => {
  await openSettings();
  const drag = await startSliderDrag(SLIDER_LABEL, 1);

  await drag.release();

  expect(getFontSize('About')).toBe(24);
});

test('a screen reader adjusts the size in steps of 5%', async () => {
  await openSettings();

  await adjustSlider(SLIDER_LABEL, 'increment');

  expect(getSlider(SLIDER_LABEL)).toHaveAccessibilityValue({ text: '105%' });
});

test('the smallest size is 85%', async () => {
  await openSettings();

  await tapSlider(SLIDER_LABEL, 0);

  expect(getSlider(SLIDER_LABEL)).toHaveAccessibilityValue({ text: '85%' });
});

test('Reset returns the app to 100%', async () => {
  await openSettings({ settings: { textScale: 1.5 } });

  await pressButton('Reset to 100%');

  expect(getFontSize('About')).toBe(16);
});

test('the size survives a restart', async () => {
  const { restartApp } = await openSettings();
  await tapSlider(SLIDER_LABEL, 1);

  await restartApp();

  expect(getFontSize('Add a place')).toBe(24);
});

test('a size that cannot be saved is reported and the slider moves back', async () => {
  const { device } = await openSettings();
  device.sqlite.failStatements(/INTO settings/);

  await tapSlider(SLIDER_LABEL, 1);

  expect(await screen.findByText('Couldn’t save this setting')).toBeOnTheScreen();
  expect(getSlider(SLIDER_LABEL)).toHaveAccessibilityValue({ text: '100%' });
});

test('the stored size and theme apply before the splash screen is hidden', async () => {
  const device = createTestDevice();
  let firstFrameStyle;
  device.systemUi.hideSplashScreen = () => {
    firstFrameStyle ??= getStyle(
      screen.getByText('No places yet', { includeHiddenElements: true }),
    );
  };

  await renderApp({ device, settings: { textScale: 1.5, theme: 'dark' } });

  expect(firstFrameStyle).toMatchObject({ fontSize: 33, color: PALETTES.dark.text });
});

test.each([
  { title: 'multiplies the app’s size', systemFontScale: 1.25, expectedFontSize: 30 },
  { title: 'cannot raise the size above 200%', systemFontScale: 3, expectedFontSize: 32 },
])('the system font scale $title', async ({ systemFontScale, expectedFontSize }) => {
  const { device } = await renderApp({ settings: { textScale: 1.5 } });

  await performAction(() => device.display.state.setState({ systemFontScale }));

  expect(getFontSize('Add a place')).toBe(expectedFontSize);
});

describe('a screen reader', () => {
  const places = [
    createPlace({
      name: 'Kissa Madoka',
      category: 'cafe',
      address: 'Yanaka',
      countryCode: 'JP',
      visited: true,
    }),
    createPlace({ name: 'Taberna do Rio', countryCode: 'PT' }),
  ];

  test('reads a row as one sentence', async () => {
    await renderApp({ places });

    expect(
      screen.getByRole('button', { name: 'Kissa Madoka, Café, Yanaka, visited' }),
    ).toBeOnTheScreen();
  });

  test('finds each country as a heading', async () => {
    await renderApp({ places });

    expect(screen.getAllByRole('heading', { name: /, 1 place$/ })).toHaveLength(2);
  });

  test('hears the number of matches', async () => {
    await renderApp({ places });

    await enterText('Search your places', 'kissa');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 of 2 places');
  });

  test('hears a validation error', async () => {
    await renderApp();
    await pressButton('Add a place');
    await selectTab('Manual');

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Give this place a name.',
    );
  });
});
