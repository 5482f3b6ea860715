import { formatLetterIndex } from '@/core/text';
import type { Alignment } from '@/hooks/import/use-alignment';
import type { Translator } from '@/locales/translator';

import type { Guidance } from './guidance-text';

/** The instruction for the next tap, or else the evaluation of the matched points. */
export function getAlignmentGuidance(
  { matches, activeIndex, activeKnownIndex, knownPoints, sourceImage, spacing, check }: Alignment,
  metresPerSourceUnit: number | null,
  { t, formatNumber }: Translator,
): Guidance {
  const match = matches[activeIndex];
  const letter = formatLetterIndex(activeIndex);
  const name = knownPoints[activeKnownIndex]?.name;

  if (!match?.source) {
    const landmarkKey = activeIndex === 0 ? 'tapLandmark' : 'tapFurtherLandmark';
    return {
      tone: 'primary',
      text: t(`edition.match.${sourceImage ? landmarkKey : 'tapControl'}`),
    };
  }
  if (!match.target) {
    const text = name
      ? t('edition.match.tapControlPosition', { name })
      : t('edition.match.tapSameLandmark', { letter });
    return { tone: 'primary', text };
  }
  if (spacing === null) return { tone: 'primary', text: t('edition.match.adjust', { letter }) };
  if (spacing === 'coincident') return { tone: 'error', text: t('calibration.pointsCoincide') };
  if (check) {
    const error =
      metresPerSourceUnit === null
        ? t('edition.match.pixels', { value: formatNumber(check.errorPixels) })
        : t('common.metres', {
            value: formatNumber(check.errorSourceUnits * metresPerSourceUnit, 1),
          });
    return check.isAccurate
      ? { tone: 'success', text: t('edition.match.checkPassed', { error }) }
      : { tone: 'warning', text: t('edition.match.checkFailed', { error }) };
  }
  if (spacing === 'close') return { tone: 'warning', text: t('calibration.pointsClose') };
  return { tone: 'primary', text: t('edition.match.matched') };
}
