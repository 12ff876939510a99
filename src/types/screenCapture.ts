/** Native protection of the snapshot that the system shows in the app switcher. */
export interface ScreenCapture {
  /**
   * Idempotent. On Android it also blocks screenshots, lasts as long as the activity, and rejects
   * while there is no activity.
   */
  enableProtection(): Promise<void>;
  disableProtection(): Promise<void>;
}
