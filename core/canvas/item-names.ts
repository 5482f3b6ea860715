import { getDisplayCode } from '@/core/document/codes';
import { getControlName } from '@/core/document/control-name';
import { findControl, findOverlay } from '@/core/document/queries';
import type { MessageKey, Translator } from '@/locales/translator';
import type { CanvasModel } from '@/types/editor';
import type { PageItem } from '@/types/map-page';
import type { Overlay } from '@/types/overlay';

export function getOverlayNameKey(overlay: Overlay): MessageKey {
  if (overlay.kind === 'symbol') return `editor.tools.${overlay.symbol}`;
  if (overlay.kind === 'outOfBounds') return 'editor.tools.outOfBounds';
  if (overlay.kind === 'mask' && overlay.maskInvert) return 'overlay.names.window';
  return `overlay.names.${overlay.kind}`;
}

/** Null when `item` no longer exists. */
export function getItemName(
  { document, resolved }: CanvasModel,
  item: PageItem,
  translator: Translator,
): string | null {
  const { t } = translator;
  switch (item.kind) {
    case 'control':
    case 'number': {
      const control = findControl(document, item.controlId);
      if (!control) return null;
      const name = getControlName(document, control, translator);
      const isNamedByKind = item.kind === 'control' && getDisplayCode(control) === '';
      return isNamedByKind ? name : t(`editor.selection.${item.kind}`, { name });
    }
    case 'leg': {
      const leg = resolved.legs[item.legIndex];
      if (!leg) return null;
      return t('editor.selection.leg', {
        from: getControlName(document, leg.from, translator),
        to: getControlName(document, leg.to, translator),
      });
    }
    case 'overlay': {
      const overlay = findOverlay(document, item.overlayId);
      return overlay && t(getOverlayNameKey(overlay));
    }
    case 'title':
    case 'descriptionPanel':
      return t(`overlay.names.${item.kind}`);
    case 'frame':
      return t('editor.selection.frame');
  }
}
