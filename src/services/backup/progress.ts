import type { Clock } from '../../types/system';
import { yieldToEventLoop } from '../waitForDelay';

const TIME_SLICE_MS = 100;

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export interface TaskControl {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

// React Native's AbortSignal has no throwIfAborted method.
function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The task was aborted');
}

/** Processes one item at a time and reports progress. Rejects between items once aborted. */
export async function processSequentially<Item>(
  items: Item[],
  { signal, onProgress, clock }: TaskControl & { clock: Clock },
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  throwIfAborted(signal);
  let sliceStartMs = clock.getMonotonicTimeMs();
  for (const [index, item] of items.entries()) {
    await processItem(item);
    onProgress?.({ completedCount: index + 1, totalCount: items.length });
    // On a phone the file calls are synchronous, so `processItem` never yields.
    if (clock.getMonotonicTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop(clock);
      sliceStartMs = clock.getMonotonicTimeMs();
    }
    throwIfAborted(signal);
  }
}
