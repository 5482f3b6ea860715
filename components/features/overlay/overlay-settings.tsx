import { useState } from 'react';

import { ActionButton, ChoiceRow, RowGroup, Section, StepperRow, TextField } from '@/components/ui';
import { updateOverlay } from '@/core/edits/overlay-edits';
import { useDeleteOverlay } from '@/hooks/use-delete-overlay';
import { useApplyEdit, useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import type { Overlay, TextOverlay } from '@/types/overlay';

import { MaskSidePills } from './mask-side-pills';
import { PuzzleSettings, RotationRow } from './puzzle-settings';

const MAX_TEXT_LENGTH = 500;
const FONT_PT_RANGE = { min: 6, max: 72 };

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
          <MaskSidePills
            maskInvert={overlay.maskInvert}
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

interface TextSettingsProps {
  overlay: TextOverlay;
  onChange: (changes: Partial<TextOverlay>) => void;
}

function TextSettings({ overlay, onChange }: TextSettingsProps) {
  const { t } = useTranslator();
  // A blank box could not be found on the map again, so blank text stays in the field only.
  const [typedText, setTypedText] = useState(overlay.text);
  const [storedText, setStoredText] = useState(overlay.text);
  if (overlay.text !== storedText) {
    setStoredText(overlay.text);
    setTypedText(overlay.text);
  }
  const isNew = overlay.text === t('overlay.defaultText');

  const changeText = (text: string) => {
    setTypedText(text);
    if (text.trim() !== '') onChange({ text });
  };

  return (
    <>
      <TextField
        multiline
        autoFocus={isNew}
        selectTextOnFocus={isNew}
        label={t('overlay.text')}
        maxLength={MAX_TEXT_LENGTH}
        value={typedText}
        error={typedText.trim() === '' ? t('overlay.emptyText') : undefined}
        onChangeText={changeText}
      />
      <RowGroup>
        <StepperRow
          {...FONT_PT_RANGE}
          label={t('overlay.textSize')}
          unit="pt"
          value={overlay.fontPt}
          onChange={(fontPt) => onChange({ fontPt })}
        />
      </RowGroup>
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
  const mapId = useDocumentValue((document) => document.id);

  const changeOwner = (ownerId: string) => {
    if (ownerId === mapId) return onChange(null);
    onChange(ownerId);
    // The overlay now shows only in that course, so the editor follows it there.
    updateView({ activeCourseId: ownerId, tool: null });
  };

  return (
    <ChoiceRow
      label={t('overlay.owner')}
      value={courseId ?? mapId}
      options={[
        { value: mapId, label: t('overlay.ownerMap') },
        ...courses.map(({ id, name }) => ({
          value: id,
          label: t('overlay.ownerCourse', { name }),
        })),
      ]}
      onChange={changeOwner}
    />
  );
}
