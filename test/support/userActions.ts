import { act, fireEvent, screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

import { navigationRef } from '../../src/navigation/navigationRef';

// The tab navigator updates its state one frame plus 32 ms after each tab change.
const TAB_TRANSITION_MS = 80;

/** Runs pending promises and zero-delay timers, then the ones that the resulting effects start. */
export async function flushPromises() {
  await act(() => setTimeout(0));
  await act(() => setTimeout(0));
}

export async function waitForTabTransition() {
  await flushPromises();
  await act(() => setTimeout(TAB_TRANSITION_MS));
}

/** Runs `action`, such as a change to a fake, and waits until the app has reacted. */
export async function performAction(action) {
  await act(async () => void (await action()));
  await flushPromises();
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function selectTab(name) {
  await pressControl('tab', name);
  await waitForTabTransition();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export async function submitSearch(query) {
  await enterText('Search for a place', query);
  await pressButton('Search');
}

export function navigateTo(routeName, params?) {
  return performAction(() => navigationRef.navigate(routeName, params));
}

function buildRowPattern(placeName) {
  return new RegExp(`^${placeName.replace(/[^\w ]/g, '\\$&')}, `);
}

export function queryPlaceRow(placeName) {
  return screen.queryByRole('button', { name: buildRowPattern(placeName) });
}

export function openPlace(placeName) {
  return pressButton(buildRowPattern(placeName));
}
