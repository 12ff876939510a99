import { expect, type Locator, type Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { applyDisplay, formatDisplayName, type Display } from './display';
import { openApp, type OpenAppOptions } from './openApp';
import { waitForStableLayout } from './waitForStableLayout';

const STATES_DIRECTORY = path.resolve(__dirname, '../states');
const SUSPENDED_TIMER_MIN_DELAY_MS = 2000;

/** One state of one screen, for the layout audit and the screenshots. */
export interface ScreenState {
  /** Kebab-case, and unique within its file. */
  name: string;
  appOptions?: OpenAppOptions;
  /** Set this for a state that a timer would end, such as a toast or a pending request. */
  isTransient?: boolean;
  /** Matches console errors and warnings that the state causes on purpose. */
  expectedConsolePattern?: RegExp;
  /** Leads from the app's first screen to the state. */
  setUp?(page: Page): Promise<void>;
  /** Runs when a change of size has removed the subject, for example by closing its sheet. */
  restore?(page: Page): Promise<void>;
  /** Raises the number of scroll positions that the audit checks, for a virtualized list. */
  maxPageCount?: number;
  /** Locates an element that identifies the state. It must be rendered at every size. */
  getSubject(page: Page): Locator;
}

/** Collects the `states` export of each file in `e2e/states/`, named `<file name>-<state name>`. */
export function loadScreenStates(): ScreenState[] {
  const requireModule = createRequire(__filename);
  return readdirSync(STATES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => {
      const states: ScreenState[] = requireModule(path.join(STATES_DIRECTORY, fileName)).states;
      const prefix = path.parse(fileName).name;
      return states.map((state) => ({ ...state, name: `${prefix}-${state.name}` }));
    });
}

/** Runs in the page. Timers of at least `minDelayMs` never call their callback. */
function suspendLongTimers(minDelayMs: number): void {
  const startTimer = window.setTimeout;
  Object.assign(window, {
    setTimeout: (callback: () => void, delayMs = 0, ...callbackArguments: unknown[]) =>
      startTimer(delayMs < minDelayMs ? callback : () => {}, delayMs, ...callbackArguments),
  });
}

export async function openScreenState(page: Page, state: ScreenState): Promise<void> {
  if (state.isTransient) await page.addInitScript(suspendLongTimers, SUSPENDED_TIMER_MIN_DELAY_MS);
  await openApp(page, state.appOptions);
  await state.setUp?.(page);
  await expect(state.getSubject(page)).toBeVisible();
}

export async function showStateOnDisplay(
  page: Page,
  state: ScreenState,
  display: Display,
): Promise<void> {
  const subject = state.getSubject(page);
  await applyDisplay(page, display);
  if (state.restore && (await subject.isHidden())) {
    await state.restore(page);
    await waitForStableLayout(page);
  }
  await expect(subject, `subject on ${formatDisplayName(display)}`).toBeVisible();
}
