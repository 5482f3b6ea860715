import { useCallback } from 'react';

import { Banner } from '@/components/ui';
import { formatNameList } from '@/core/name-list';
import type { LessonPack } from '@/core/pack/lesson-pack';
import { findPackScale } from '@/core/pack/pack-scale';
import { usePrintContext } from '@/hooks/export/use-print-context';
import { useSlicedResult } from '@/hooks/use-sliced-result';
import { useTranslator } from '@/hooks/use-translator';

import type { PackOptionsProps } from './pack-options';

const EXCEPTION_KINDS = ['cutOff', 'fewerPerSheet', 'separateCard'] as const;

interface PackExceptionsProps extends PackOptionsProps {
  exceptions: LessonPack['exceptions'];
}

/** Names the courses that are not laid out as the settings ask, or else a scale that was changed. */
export function PackExceptions(props: PackExceptionsProps) {
  const { t } = useTranslator();
  const { exceptions, settings, onChange } = props;
  if (EXCEPTION_KINDS.some((kind) => exceptions[kind].length > 0)) {
    return <ExceptionBanner {...props} />;
  }
  if (settings.scaleDenominator === null) return null;
  return (
    <Banner
      tone="success"
      message={t('lessonPack.reducedScale', { scale: settings.scaleDenominator })}
      actions={[
        {
          label: t('lessonPack.restoreScale'),
          onPress: () => onChange({ scaleDenominator: null }),
        },
      ]}
    />
  );
}

/** Searches for a scale that removes the exceptions, so it is mounted only while there are some. */
function ExceptionBanner({ exceptions, settings, onChange }: PackExceptionsProps) {
  const context = usePrintContext();
  const { translator } = context;
  const { t } = translator;
  const { result, isCurrent } = useSlicedResult(
    useCallback(() => findPackScale(settings, context), [settings, context]),
  );
  const scaleDenominator = isCurrent ? result?.scaleDenominator : null;
  const messages = EXCEPTION_KINDS.filter((kind) => exceptions[kind].length > 0).map((kind) =>
    t(`lessonPack.exceptions.${kind}`, {
      names: formatNameList(exceptions[kind], translator),
    }),
  );
  const createScaleAction = (scale: number) => ({
    label: t('exporting.fit.smallerScale', { scale }),
    onPress: () => onChange({ scaleDenominator: scale }),
  });
  return (
    <Banner
      tone={exceptions.cutOff.length > 0 ? 'error' : 'info'}
      message={messages.join('\n')}
      actions={scaleDenominator ? [createScaleAction(scaleDenominator)] : []}
    />
  );
}
