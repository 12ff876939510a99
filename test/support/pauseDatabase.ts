import { performAction } from './userActions';

/** Makes every later database task wait. Returns the function that resumes them. */
export function pauseDatabase(database) {
  let resumeTasks;
  const pause = new Promise((resolve) => (resumeTasks = resolve));
  void database.read(() => pause);
  return () => performAction(() => resumeTasks());
}
