/** A long computation that yields wherever it may be paused. */
export type SlicedWork<Result> = Generator<unknown, Result, undefined>;

/** Half of a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Lets input and rendering run between slices. Resolves to null once `signal` is aborted. */
export async function runInSlices<Result>(
  work: SlicedWork<Result>,
  signal?: AbortSignal,
): Promise<Result | null> {
  await yieldToEventLoop();
  while (!signal?.aborted) {
    const deadline = Date.now() + SLICE_DURATION_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (Date.now() < deadline);
    await yieldToEventLoop();
  }
  return null;
}
