const LOCK_NAME = 'someplace-preview';

/**
 * Resolves once no other tab of this browser profile runs the preview, because expo-sqlite opens
 * its files exclusively. The browser releases the lock when the page unloads.
 */
export async function acquireTabLock(): Promise<void> {
  const notice = document.createElement('p');
  notice.className = 'tab-notice';
  notice.textContent =
    'Someplace is open in another tab. Close that tab to continue here, ' +
    'or use another browser profile as a second phone.';
  document.body.append(notice);

  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
  notice.remove();
}
