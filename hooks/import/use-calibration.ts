import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { findNearestIndex } from '@/core/alignment/point-matching';
import {
  EMPTY_CALIBRATION_INPUT,
  evaluateCalibration,
  type CalibrationField,
  type CalibrationInput,
} from '@/core/calibration/calibration';
import { applyChanges } from '@/core/immutable';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { useNotices } from '@/hooks/use-notices';
import { useObjectState } from '@/hooks/use-object-state';
import { useTranslator } from '@/hooks/use-translator';
import type { Point } from '@/types/geometry';

function hasEntries({
  points,
  distance,
  printScale,
  mapScale,
  printedWidth,
  paper,
}: CalibrationInput) {
  return points.length > 0 || [distance, printScale, mapScale, printedWidth, paper].some(Boolean);
}

export function useCalibration() {
  const navigation = useNavigation();
  const document = useOpenDocument();
  const applyEdit = useApplyEdit();
  const translator = useTranslator();
  const { showError } = useNotices();
  const [input, updateInput] = useObjectState(EMPTY_CALIBRATION_INPUT);
  // Errors show only after a blur or a save, because unfinished text such as "1:" is invalid.
  const [touchedFields, setTouchedFields] = useState<string[]>([]);
  const allowLeaving = useDiscardGuard(hasEntries(input));
  const result = evaluateCalibration(document, input, translator);

  const movePoint = (index: number, point: Point) => {
    const points = [...input.points];
    points[index] = point;
    updateInput({ points });
  };

  const getFormError = () => {
    if (result.spacing === 'coincident') return translator.t('calibration.pointsCoincide');
    if (result.fields.distance && result.spacing === null) {
      return translator.t('calibration.pointsMissing');
    }
    // The other fields show their own errors, but this one is in a closed sheet.
    return result.fields.printScale?.error;
  };

  const saveCalibration = () => {
    const { metresPerPixel, scaleDenominator, paper } = result;
    if (metresPerPixel === null || scaleDenominator === null) {
      setTouchedFields(Object.keys(result.fields));
      const formError = getFormError();
      if (formError) showError(formError);
      return;
    }
    applyEdit((current) => applyChanges(current, { metresPerPixel, scaleDenominator, paper }));
    allowLeaving();
    navigation.goBack();
  };

  return {
    document,
    input,
    result,
    updateInput,
    movePoint,
    /** Once both points exist, a tap moves the nearer one. */
    markPoint: (point: Point) => {
      const { points } = input;
      movePoint(points.length < 2 ? points.length : findNearestIndex(points, point), point);
    },
    getFieldProps: (field: CalibrationField) => ({
      value: result.fields[field]?.text ?? input[field] ?? '',
      error: (touchedFields.includes(field) && result.fields[field]?.error) || undefined,
      onChangeText: (text: string) => updateInput({ [field]: text }),
      onBlur: () => {
        if (input[field]) setTouchedFields([...touchedFields, field]);
      },
    }),
    saveCalibration,
    skipCalibration: navigation.goBack,
  };
}

export type Calibration = ReturnType<typeof useCalibration>;
