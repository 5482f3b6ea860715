import { useState } from 'react';

import { CourseMenu } from '@/components/features/course/course-menu';
import { MapMenu } from '@/components/features/map-menu/map-menu';
import { HelpButton, IconButton, TopBar } from '@/components/ui';
import { findCourse, findOverlay } from '@/core/document/queries';
import { useEditorActions } from '@/hooks/editor/use-editor-actions';
import { useDocumentStore, useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';

export function EditorTopBar() {
  const { t } = useTranslator();
  // The menu stays mounted to animate out, but not across course switches, which it would slow.
  const [menu, setMenu] = useState<{ courseId: string | null; isOpen: boolean }>();
  const courseId = useEditorStore((state) => state.activeCourseId);
  const courseName = useDocumentValue((document) => findCourse(document, courseId)?.name);
  const mapName = useDocumentValue((document) => document.name);
  const isLocked = useDocumentValue((document) => document.locked);
  const isCourse = courseName !== undefined;
  const subtitle = isCourse ? mapName : t('common.masterMap');
  const Menu = isCourse ? CourseMenu : MapMenu;

  return (
    <>
      <TopBar
        title={courseName ?? mapName}
        subtitle={isLocked ? t('editor.lockedSubtitle', { name: subtitle }) : subtitle}
        titleHint={t(isCourse ? 'editor.courseMenuHint' : 'editor.mapMenuHint')}
        onTitlePress={() => setMenu({ courseId, isOpen: true })}
        actions={
          <>
            <HistoryButtons />
            <EditorHelpButton isCourse={isCourse} />
          </>
        }
      />
      {menu?.courseId === courseId && (
        <Menu isOpen={menu.isOpen} onClose={() => setMenu({ courseId, isOpen: false })} />
      )}
    </>
  );
}

function HistoryButtons() {
  const { t } = useTranslator();
  const canUndo = useDocumentStore(({ history }) => !!history?.past.length);
  const canRedo = useDocumentStore(({ history }) => !!history?.future.length);
  const { undoLastEdit } = useEditorActions();
  const redoLastEdit = useDocumentStore((state) => state.redoLastEdit);
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={undoLastEdit}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('common.redo')}
        disabled={!canRedo}
        onPress={redoLastEdit}
      />
    </>
  );
}

function EditorHelpButton({ isCourse }: { isCourse: boolean }) {
  const hasMaskingTool = useEditorStore(({ tool }) => isMaskingKind(tool));
  const overlayId = useEditorStore(({ selection }) =>
    selection?.kind === 'overlay' ? selection.overlayId : null,
  );
  const hasMaskingSelection = useDocumentValue(
    (document) => overlayId !== null && isMaskingKind(findOverlay(document, overlayId)?.kind),
  );
  if (hasMaskingTool || hasMaskingSelection) return <HelpButton helpKey="overlay.help" />;
  return <HelpButton helpKey={isCourse ? 'editor.courseHelp' : 'editor.masterMapHelp'} />;
}

function isMaskingKind(kind: string | null | undefined): boolean {
  return kind === 'mask' || kind === 'puzzle';
}
