import { ActionButton, EmptyState } from '@/components/ui';
import { useTranslator } from '@/hooks/use-translator';

interface NoMapsStateProps {
  isCreatingSample: boolean;
  onImport: () => void;
  onOpenSample: () => void;
  onOpenFile: () => void;
}

export function NoMapsState({
  isCreatingSample,
  onImport,
  onOpenSample,
  onOpenFile,
}: NoMapsStateProps) {
  const { t } = useTranslator();
  return (
    <EmptyState icon="map-outline" title={t('home.empty.title')} message={t('home.empty.message')}>
      <ActionButton icon="image-outline" label={t('home.empty.import')} onPress={onImport} />
      <ActionButton
        kind="outline"
        label={t('home.empty.sample')}
        isLoading={isCreatingSample}
        onPress={onOpenSample}
      />
      <ActionButton kind="text" label={t('home.openFile')} onPress={onOpenFile} />
    </EmptyState>
  );
}
