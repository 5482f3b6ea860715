import { StyleSheet, View } from 'react-native';

import { ActionButton, type IconName } from '@/components/ui';
import { ToolButton } from '@/components/ui/tool-button';
import { SPACING } from '@/constants/metrics';
import { useTranslator } from '@/hooks/use-translator';
import type { ExportDestination, ExportFormat } from '@/types/export';

type SecondaryDestination = Exclude<ExportDestination, 'share'>;

const PDF_DESTINATIONS: SecondaryDestination[] = ['print', 'mail'];
const ALL_DESTINATIONS: SecondaryDestination[] = [...PDF_DESTINATIONS, 'photos'];
const ICONS: Record<SecondaryDestination, IconName> = {
  print: 'print-outline',
  mail: 'mail-outline',
  photos: 'images-outline',
};

interface DestinationBarProps {
  format: ExportFormat;
  canSaveToPhotos?: boolean;
  onExport: (destination: ExportDestination) => void;
}

/** Each button creates the file and delivers it. */
export function DestinationBar({ format, canSaveToPhotos, onExport }: DestinationBarProps) {
  const { t } = useTranslator();
  return (
    <View style={styles.bar}>
      {(canSaveToPhotos ? ALL_DESTINATIONS : PDF_DESTINATIONS).map((destination) => (
        <ToolButton
          key={destination}
          icon={ICONS[destination]}
          label={t(`exporting.destinations.${destination}`)}
          aria-label={destination === 'photos' ? t('exporting.saveToPhotos') : undefined}
          onPress={() => onExport(destination)}
        />
      ))}
      <ActionButton
        size="large"
        icon="share-outline"
        label={t('exporting.share', { format: t(`exporting.formats.${format}`) })}
        onPress={() => onExport('share')}
        style={styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  mainButton: { flexGrow: 3, maxWidth: '100%' },
});
