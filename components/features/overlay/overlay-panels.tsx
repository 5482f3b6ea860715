import { DescriptionSettings } from '@/components/features/layout/description-settings';
import { TitleSettings } from '@/components/features/layout/title-settings';
import { EditorPanel } from '@/components/ui';
import { getOverlayNameKey } from '@/core/canvas/item-names';
import { findOverlay } from '@/core/document/queries';
import { useActiveCourseId } from '@/hooks/editor/use-active-course-id';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';

import { NorthSettings } from './north-settings';
import { OverlaySettings } from './overlay-settings';

/** The editor panels for an overlay, the title, the descriptions and north. Changes apply at once. */
export function OverlayPanels() {
  const { t } = useTranslator();
  const panel = useEditorStore((state) => state.panel);
  const setPanel = useEditorStore((state) => state.setPanel);
  const overlay = useDocumentValue((document) =>
    panel?.kind === 'overlay' ? findOverlay(document, panel.overlayId) : null,
  );
  const pagePanelKind =
    panel?.kind === 'title' || panel?.kind === 'descriptionPanel' || panel?.kind === 'north'
      ? panel.kind
      : null;
  const closePanel = () => setPanel(null);

  return (
    <>
      <EditorPanel
        isOpen={overlay !== null}
        title={overlay ? t(getOverlayNameKey(overlay)) : ''}
        onClose={closePanel}
      >
        {overlay && <OverlaySettings key={overlay.id} overlay={overlay} />}
      </EditorPanel>
      <EditorPanel
        isOpen={pagePanelKind !== null}
        title={pagePanelKind ? t(`editor.tools.${pagePanelKind}`) : ''}
        onClose={closePanel}
      >
        {pagePanelKind && <PageSettings kind={pagePanelKind} />}
      </EditorPanel>
    </>
  );
}

function PageSettings({ kind }: { kind: 'title' | 'descriptionPanel' | 'north' }) {
  const courseId = useActiveCourseId();
  if (kind === 'north') return <NorthSettings />;
  if (kind === 'title') return <TitleSettings courseId={courseId} />;
  return <DescriptionSettings courseId={courseId} />;
}
