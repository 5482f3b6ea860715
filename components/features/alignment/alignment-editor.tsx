import type { ReactNode } from 'react';

import { ChoiceRow, PillGroup, RowGroup, SplitLayout } from '@/components/ui';
import { isMatchComplete } from '@/core/alignment/point-matching';
import { formatLetterIndex } from '@/core/text';
import type { Alignment } from '@/hooks/import/use-alignment';
import { useTranslator } from '@/hooks/use-translator';

import { AlignmentCanvases } from './alignment-canvases';
import { getAlignmentGuidance } from './alignment-guidance';
import { GuidanceText } from './guidance-text';

const CHECK_INDEX = 2;

interface AlignmentEditorProps {
  alignment: Alignment;
  /** Lets the check report its error in metres. Null reports it in pixels. */
  metresPerSourceUnit: number | null;
  footer: ReactNode;
}

export function AlignmentEditor({ alignment, metresPerSourceUnit, footer }: AlignmentEditorProps) {
  const { matches, activeIndex, activeKnownIndex, knownPoints, sourceImage } = alignment;
  const translator = useTranslator();
  const { t } = translator;
  const guidance = getAlignmentGuidance(alignment, metresPerSourceUnit, translator);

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
    </SplitLayout>
  );
}
