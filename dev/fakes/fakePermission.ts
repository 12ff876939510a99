export type FakePermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface FakePermissionState {
  permission: FakePermissionStatus;
  /** The user's answer to the next system prompt. */
  promptAnswer: 'granted' | 'denied';
}

export const INITIAL_PERMISSION_STATE: FakePermissionState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
};

/** Returns the state change of a request. The system prompts only while undetermined. */
export function answerPrompt({
  permission,
  promptAnswer,
}: FakePermissionState): Pick<FakePermissionState, 'permission'> {
  return { permission: permission === 'undetermined' ? promptAnswer : permission };
}
