import { createEmitter } from '../../src/domain/emitter';
import type { AppState, AppStatus } from '../../src/types/system';

export interface FakeAppState extends AppState {
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(initialStatus: AppStatus = 'active'): FakeAppState {
  const changes = createEmitter<AppStatus>();
  let currentStatus = initialStatus;

  return {
    subscribe: changes.subscribe,
    getStatus: () => currentStatus,
    setStatus(status) {
      currentStatus = status;
      changes.emit(status);
    },
  };
}
