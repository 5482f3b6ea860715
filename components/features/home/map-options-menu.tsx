import { MenuSheet, type IconName } from '@/components/ui';
import { describeMapContents, getMapName } from '@/core/document/summary-text';
import type { MapActionName } from '@/hooks/library/use-map-actions';
import { useTranslator } from '@/hooks/use-translator';
import type { MessageKey } from '@/locales/translator';
import type { MapSummary } from '@/types/library';

const OPTIONS: { actionName: MapActionName; labelKey: MessageKey; icon: IconName }[] = [
  { actionName: 'renameMap', labelKey: 'common.rename', icon: 'pencil-outline' },
  { actionName: 'duplicateMap', labelKey: 'common.duplicate', icon: 'copy-outline' },
  { actionName: 'shareMap', labelKey: 'home.sendAsFile', icon: 'paper-plane-outline' },
  { actionName: 'deleteMap', labelKey: 'common.delete', icon: 'trash-outline' },
];

interface MapOptionsMenuProps {
  summary: MapSummary;
  isOpen: boolean;
  onAction: (actionName: MapActionName, summary: MapSummary) => void;
  onClose: () => void;
}

export function MapOptionsMenu({ summary, onAction, ...sheetProps }: MapOptionsMenuProps) {
  const translator = useTranslator();
  const isReadable = summary.status === 'ready';
  const options = OPTIONS.filter(({ actionName }) => isReadable || actionName === 'deleteMap');

  return (
    <MenuSheet
      {...sheetProps}
      title={getMapName(summary, translator)}
      subtitle={describeMapContents(summary, translator)}
      items={options.map(({ actionName, labelKey, icon }) => ({
        label: translator.t(labelKey),
        icon,
        isDestructive: actionName === 'deleteMap',
        onPress: () => onAction(actionName, summary),
      }))}
    />
  );
}
