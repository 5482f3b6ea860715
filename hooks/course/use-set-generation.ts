import { useEffect, useState } from 'react';

import { generateClassSetInSteps } from '@/core/class-set/generate-class-set';
import { createSetPreview, type SetPreview } from '@/core/class-set/set-preview';
import { createRequest, type ClassSetSettings } from '@/core/class-set/settings';
import { useServices } from '@/hooks/use-app-context';
import { useTranslator } from '@/hooks/use-translator';
import { runInSlices } from '@/services/sliced-work';
import type { MapDocument } from '@/types/document';

interface Outcome {
  document: MapDocument;
  settings: ClassSetSettings;
  status: 'done' | 'failed' | 'cancelled';
  error?: unknown;
}

/** Bounds the renders that progress causes. */
const PROGRESS_STEP_COUNT = 20;

/** Restarts whenever an argument changes. Meanwhile `preview` keeps the previous result. */
export function useSetGeneration(document: MapDocument, settings: ClassSetSettings) {
  const { generateId } = useServices();
  const translator = useTranslator();
  const [preview, setPreview] = useState<SetPreview | null>(null);
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const isRunning = outcome?.document !== document || outcome.settings !== settings;

  useEffect(() => {
    if (!isRunning) return;
    const controller = new AbortController();
    const steps = generateClassSetInSteps(document, createRequest(settings));
    runInSlices(reportProgress(steps, setProgress), controller.signal)
      .then((generatedSet) => {
        if (!generatedSet) return;
        const options = { generateId, translator, level: settings.level };
        setPreview(createSetPreview(document, generatedSet, options));
        setOutcome({ document, settings, status: 'done' });
      })
      .catch((error: unknown) => setOutcome({ document, settings, status: 'failed', error }));
    return () => controller.abort();
  }, [isRunning, document, settings, generateId, translator]);

  return {
    status: isRunning ? ('running' as const) : outcome.status,
    error: outcome?.error,
    preview,
    progress,
    cancelGeneration: () => setOutcome({ document, settings, status: 'cancelled' }),
  };
}

function* reportProgress<Result>(
  steps: Generator<number, Result>,
  onProgress: (fraction: number) => void,
) {
  let step = steps.next();
  while (!step.done) {
    onProgress(Math.floor(step.value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
    yield;
    step = steps.next();
  }
  return step.value;
}
