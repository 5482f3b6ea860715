import { useEffect, useState } from 'react';

import { runInSlices, type SlicedWork } from '@/services/sliced-work';

type WorkFactory<Result> = () => SlicedWork<Result>;

/**
 * Runs the work again whenever `createWork` has a new identity. `result` is null at first, and
 * keeps its previous value, with `isCurrent` false, while newer work is running.
 */
export function useSlicedResult<Result>(createWork: WorkFactory<Result>) {
  const [completed, setCompleted] = useState<{ result: Result; source: WorkFactory<Result> }>();

  useEffect(() => {
    const controller = new AbortController();
    runInSlices(createWork(), controller.signal).then(
      (result) => {
        if (result !== null) setCompleted({ result, source: createWork });
      },
      // An error thrown by an updater reaches the screen's error boundary.
      (error: unknown) =>
        setCompleted(() => {
          throw error;
        }),
    );
    return () => controller.abort();
  }, [createWork]);

  return { result: completed?.result ?? null, isCurrent: completed?.source === createWork };
}
