import { Banner } from '@/components/ui';
import { formatNameList } from '@/core/name-list';
import type { LessonPack } from '@/core/pack/lesson-pack';
import { useTranslator } from '@/hooks/use-translator';
import type { PaperFormat } from '@/types/export';

const EXCEPTION_KINDS = ['cutOff', 'fewerPerSheet', 'separateCard'] as const;

interface PackExceptionsProps {
  exceptions: LessonPack['exceptions'];
  paperFormat: PaperFormat;
}

/** Names the courses that are not laid out as the settings ask. */
export function PackExceptions({ exceptions, paperFormat }: PackExceptionsProps) {
  const translator = useTranslator();
  return EXCEPTION_KINDS.filter((kind) => exceptions[kind].length > 0).map((kind) => (
    <Banner
      key={kind}
      tone={kind === 'cutOff' ? 'error' : 'info'}
      message={translator.t(`lessonPack.exceptions.${kind}`, {
        names: formatNameList(exceptions[kind], translator),
        paper: paperFormat,
      })}
    />
  ));
}
