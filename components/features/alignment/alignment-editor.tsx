import type { ReactNode } from 'react';

import { ChoiceRow, PillGroup, RowGroup, SplitLayout } from '@/components/ui';
import { isMatchComplete } from '@/core/alignment/point-matching';
import { formatLetterIndex } from '@/core/text';
import type { Alignment } from '@/hooks/use-alignment';
import { useTranslator } from '@/hooks/use-translator';
import type { Translator } from '@/locales/translator';

import { AlignmentCanvases } from './alignment-canvases';
import { GuidanceText, type Guidance } from './guidance-text';

const CHECK_INDEX = 2;

interface AlignmentEditorProps {
  alignment: Alignment;
  /** Lets the check report its error in metres. Null reports it in pixels. */
  metresPerSourceUnit: number | null;
  footer: ReactNode;
  children?: ReactNode;
}

export function AlignmentEditor({
  alignment,
  metresPerSourceUnit,
  footer,
  children,
}: AlignmentEditorProps) {
  const { matches, activeIndex, activeKnownIndex, knownPoints, sourceImage } = alignment;
  const translator = useTranslator();
  const { t } = translator;
  const guidance = getGuidance(alignment, metresPerSourceUnit, translator);

  const chooseKnownPoint = (knownIndex: number) => {
    const point = knownPoints[knownIndex];
    if (point) alignment.setPoint(activeIndex, 'source', point);
  };

  return (
    <SplitLayout preview={<AlignmentCanvases alignment={alignment} />} footer={footer}>
      <GuidanceText {...guidance} />
      <PillGroup
        isLabelHidden
        label={t('edition.match.activePoint')}
        value={activeIndex}
        onChange={alignment.selectMatch}
        options={matches.map((match, index) => ({
          value: index,
          label: t(index === CHECK_INDEX ? 'edition.match.check' : 'edition.match.point', {
            letter: formatLetterIndex(index),
          }),
          icon: isMatchComplete(match) ? 'checkmark-circle' : 'ellipse-outline',
        }))}
      />
      {!sourceImage && (
        <RowGroup>
          <ChoiceRow
            label={t('edition.match.controlToMatch')}
            description={knownPoints[activeKnownIndex]?.feature}
            value={activeKnownIndex}
            options={knownPoints.map(({ name, feature }, index) => ({
              value: index,
              label: name,
              description: feature,
            }))}
            onChange={chooseKnownPoint}
          />
        </RowGroup>
      )}
      {children}
    </SplitLayout>
  );
}

/** The next thing to do, or the verdict on the points so far. */
function getGuidance(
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
