import { PostStatePills } from '@/components/features/register/post-state-pills';
import { ActionButton, ColourSwatches, EditorPanel, Section } from '@/components/ui';
import { getDisplayCode } from '@/core/document/codes';
import { getControlName } from '@/core/document/control-name';
import { updateControl } from '@/core/edits/control-edits';
import { useControlForm } from '@/hooks/control/use-control-form';
import { useApplyEdit, useDocumentValue } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { Control } from '@/types/control';

import { ControlCourses } from './control-courses';
import { ControlTextFields } from './control-fields';
import { ControlPunch } from './control-punch';
import { SymbolColumns } from './symbol-columns';

/** Choices apply at once, so the map shows them. Typed fields apply when they are saved. */
export function ControlDetailPanel() {
  const translator = useTranslator();
  const { t } = translator;
  const applyEdit = useApplyEdit();
  const { control, formControl, hasErrors, saveAndClose, closePanel } = useControlForm();
  const name = useDocumentValue((document) =>
    control ? getControlName(document, control, translator) : '',
  );
  // A finish or crossing point has no description row on the sheet, and so no text fields.
  const hasDescription = control?.kind === 'control' || control?.kind === 'start';
  const changeControl = (changes: Partial<Control>) => {
    if (control) applyEdit((document) => updateControl(document, control.id, changes));
  };

  return (
    <EditorPanel
      isOpen={control !== null}
      onClose={closePanel}
      title={control && getDisplayCode(control) !== '' ? t('control.title', { name }) : name}
      headerAction={
        hasDescription && (
          <ActionButton label={t('common.save')} disabled={hasErrors} onPress={saveAndClose} />
        )
      }
    >
      {control && (
        <>
          {hasDescription && (
            <ControlTextFields control={control} formControl={formControl}>
              <SymbolColumns
                description={control.description}
                onChange={(description) => changeControl({ description })}
              />
            </ControlTextFields>
          )}
          <ColourSwatches
            label={t('control.colour')}
            value={control.colour}
            onChange={(colour) => changeControl({ colour })}
          />
          {control.kind === 'control' && (
            <ControlPunch control={control} onRemove={() => changeControl({ punchId: null })} />
          )}
          <Section
            note={control.postState === 'outOfUse' ? t('control.outOfUseNote') : control.postNote}
          >
            <PostStatePills
              value={control.postState}
              onChange={(postState) => changeControl({ postState })}
            />
          </Section>
          <ControlCourses control={control} />
        </>
      )}
    </EditorPanel>
  );
}
