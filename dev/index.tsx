import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { applyUrlOptions } from './applyUrlOptions';
import { acquireTabLock } from './browser/acquireTabLock';
import { persistFakeState } from './browser/persistFakeState';
import { PreviewFrame } from './panel/PreviewFrame';
import { createPreview } from './preview';

async function startPreview(): Promise<void> {
  await acquireTabLock();
  const preview = await createPreview();
  preview.services.reminderService.defineTasks();
  // If the database cannot be opened, the app still starts and shows its own error screen.
  await applyUrlOptions(preview).catch(console.error);
  persistFakeState(preview.fakes);

  window.someplace = preview;
  window.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') preview.fakes.backButton.pressBack();
  });

  registerRootComponent(() => (
    <PreviewFrame preview={preview}>
      <App dependencies={preview.dependencies} />
    </PreviewFrame>
  ));
}

void startPreview();
