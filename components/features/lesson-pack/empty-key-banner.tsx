import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui';
import { canVerifyVisits } from '@/core/pack/pack-settings';
import { useOpenDocument } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';

import type { PackOptionsProps } from './pack-options';

/** Offers fixes when nothing on the cards could show that a team visited a control. */
export function EmptyKeyBanner({ settings, onChange }: PackOptionsProps) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const document = useOpenDocument();
  const hasKey = settings.includeAnswerKey && settings.courseIds.length > 0;
  if (!hasKey || canVerifyVisits(document, settings)) return null;
  return (
    <Banner
      message={t('lessonPack.emptyKey')}
      actions={[
        { label: t('lessonPack.hideCodes'), onPress: () => onChange({ hideCodes: true }) },
        { label: t('kit.title'), onPress: () => navigation.navigate('Kit') },
      ]}
    />
  );
}
