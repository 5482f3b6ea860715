import { AlignmentEditor } from '@/components/features/alignment/alignment-editor';
import { ActionButton, ButtonRow } from '@/components/ui';
import type { EditionWizard } from '@/hooks/import/use-new-edition';
import { useTranslator } from '@/hooks/use-translator';

export function EditionMatchStep({ wizard }: { wizard: EditionWizard }) {
  const { t } = useTranslator();
  return (
    <AlignmentEditor
      alignment={wizard.alignment}
      metresPerSourceUnit={wizard.document.metresPerPixel}
      footer={
        <ButtonRow>
          {wizard.canKeepPositions && (
            <ActionButton
              kind="secondary"
              label={t('edition.keepPositions')}
              onPress={wizard.keepPositions}
            />
          )}
          <ActionButton
            label={t('common.next')}
            disabled={wizard.alignment.transform === null}
            onPress={wizard.confirmMatch}
          />
        </ButtonRow>
      }
    />
  );
}
