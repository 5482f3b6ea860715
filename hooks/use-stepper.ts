import { useState } from 'react';

import { parseDecimal, parseInteger } from '@/core/input/number-input';
import { checkRange } from '@/core/input/range-input';
import { clampNumber, roundToDecimals } from '@/core/numbers';

import { useNotices } from './use-notices';
import { useTranslator } from './use-translator';

const MAX_DECIMAL_COUNT = 2;

export interface StepperOptions {
  value: number | null;
  onChange: (value: number) => void;
  min: number;
  max: number;
  /** An integer step also restricts typed values to integers. */
  step?: number;
  /** Allows an empty value, reached by deleting the text or by stepping below `min`. */
  onClear?: () => void;
}

interface Draft {
  text: string;
  error: string | null;
  /** The value before typing began. */
  initialValue: number | null;
}

/** Valid text is applied at each keystroke, because a tap on a button does not blur the input. */
export function useStepper({ value, onChange, min, max, step = 1, onClear }: StepperOptions) {
  const translator = useTranslator();
  const { showError } = useNotices();
  const [draft, setDraft] = useState<Draft | null>(null);

  const applyValue = (nextValue: number | null) => {
    if (nextValue === value) return;
    if (nextValue === null) onClear?.();
    else onChange(roundToDecimals(nextValue, MAX_DECIMAL_COUNT));
  };

  const parseText = (text: string): { value: number | null; error: string | null } => {
    if (onClear && text.trim() === '') return { value: null, error: null };
    const parsed = Number.isInteger(step) ? parseInteger(text) : parseDecimal(text);
    return checkRange(parsed, { min, max }, translator);
  };

  const stepValue = (delta: number) => {
    setDraft(null);
    if (value === null) applyValue(min);
    else if (delta < 0 && value <= min) applyValue(null);
    else applyValue(clampNumber(value + delta, min, max));
  };

  return {
    text: draft?.text ?? (value === null ? '' : translator.formatNumber(value, MAX_DECIMAL_COUNT)),
    error: draft?.text ? draft.error : null,
    canDecrease: value !== null && (value > min || onClear !== undefined),
    canIncrease: value === null || value < max,
    decreaseValue: () => stepValue(-step),
    increaseValue: () => stepValue(step),
    changeText: (text: string) => {
      const parsed = parseText(text);
      const initialValue = draft ? draft.initialValue : value;
      setDraft({ text, error: parsed.error, initialValue });
      // Otherwise typing "150" with a maximum of 100 would leave its valid prefix, 15.
      applyValue(parsed.error ? initialValue : parsed.value);
    },
    finishTyping: () => {
      if (draft?.error) showError(draft.error);
      setDraft(null);
    },
  };
}
