import { useNavigation } from '@react-navigation/native';

import { AlignmentEditor } from '@/components/features/alignment/alignment-editor';
import { ActionButton, EmptyState } from '@/components/ui';
import type { CourseImport } from '@/hooks/import/use-course-import';
import { useTranslator } from '@/hooks/use-translator';

export function ControlMatching({ wizard }: { wizard: CourseImport }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { alignment, event, confirmStep } = wizard;
  if (!alignment.targetImage) {
    return (
      <EmptyState
        icon="image-outline"
        title={t('courseFile.missingImage.title')}
        message={t('courseFile.missingImage.message')}
      >
        <ActionButton
          label={t('courseFile.missingImage.action')}
          onPress={() => navigation.navigate('NewEdition')}
        />
      </EmptyState>
    );
  }
  return (
    <AlignmentEditor
      alignment={alignment}
      metresPerSourceUnit={event.metresPerUnit}
      footer={
        <ActionButton
          label={t('common.next')}
          disabled={!alignment.transform}
          onPress={confirmStep}
        />
      }
    />
  );
}
