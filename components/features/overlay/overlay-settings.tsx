import { ActionButton, ChoiceRow, PillGroup, RowGroup, Section } from '@/components/ui';
import { updateOverlay } from '@/core/edits/overlay-edits';
import { useDeleteOverlay } from '@/hooks/editor/use-delete-overlay';
import { useApplyEdit, useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import type { Overlay } from '@/types/overlay';

import { PuzzleSettings } from './puzzle-settings';
import { RotationRow } from './rotation-row';
import { TextSettings } from './text-settings';

export function OverlaySettings({ overlay }: { overlay: Overlay }) {
  const { t } = useTranslator();
  const applyEdit = useApplyEdit();
  const deleteOverlay = useDeleteOverlay();
  // Successive changes to one field, such as keystrokes, form one undo step.
  const changeOverlay = (changes: Partial<Overlay>) =>
    applyEdit(
      (document) => updateOverlay(document, overlay.id, changes),
      `${overlay.id} ${Object.keys(changes).join()}`,
    );

  return (
    <>
      {overlay.kind === 'text' && <TextSettings overlay={overlay} onChange={changeOverlay} />}
      {overlay.kind === 'puzzle' && <PuzzleSettings overlay={overlay} />}
      {overlay.kind === 'mask' && (
        <Section note={t('overlay.maskNote')}>
          <PillGroup
            label={t('overlay.hides')}
            value={overlay.maskInvert}
            options={[
              { value: false, label: t('overlay.hideInside') },
              { value: true, label: t('overlay.hideOutside') },
            ]}
            onChange={(maskInvert) => changeOverlay({ maskInvert })}
          />
        </Section>
      )}
      <RowGroup>
        {overlay.kind === 'symbol' && overlay.symbol === 'optionalCrossing' && (
          <RotationRow
            value={overlay.rotation}
            onChange={(rotation) => changeOverlay({ rotation })}
          />
        )}
        <OwnerRow
          courseId={overlay.courseId}
          onChange={(courseId) => changeOverlay({ courseId })}
        />
      </RowGroup>
      <ActionButton
        kind="destructive"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => deleteOverlay(overlay.id)}
      />
    </>
  );
}

interface OwnerRowProps {
  courseId: string | null;
  onChange: (courseId: string | null) => void;
}

function OwnerRow({ courseId, onChange }: OwnerRowProps) {
  const { t } = useTranslator();
  const courses = useDocumentValue((document) => document.courses);
  const updateView = useEditorStore((state) => state.updateView);

  const changeOwner = (ownerId: string | null) => {
    onChange(ownerId);
    // The overlay now shows only in that course, so the editor switches to it.
    if (ownerId !== null) updateView({ activeCourseId: ownerId, tool: null });
  };

  return (
    <ChoiceRow
      label={t('overlay.owner')}
      value={courseId}
      options={[
        { value: null, label: t('overlay.ownerMap') },
        ...courses.map(({ id, name }) => ({
          value: id,
          label: t('overlay.ownerCourse', { name }),
        })),
      ]}
      onChange={changeOwner}
    />
  );
}
