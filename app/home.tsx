import { HomeHeader } from '@/components/features/home/home-header';
import { HomeMenu } from '@/components/features/home/home-menu';
import { MapGrid } from '@/components/features/home/map-grid';
import { NoMapsState } from '@/components/features/home/no-maps-state';
import { ActionButton, EmptyState, HelpButton, LoadingState, ScreenFrame } from '@/components/ui';
import { useHome } from '@/hooks/library/use-home';
import { useTranslator } from '@/hooks/use-translator';
import { useIsWideLayout } from '@/hooks/window/use-is-wide-layout';

export function HomeScreen() {
  const { t } = useTranslator();
  const isWide = useIsWideLayout();
  const home = useHome();
  const mapCount = home.summaries.length;
  const isEmpty = home.listStatus === 'ready' && mapCount === 0;

  const newMapButton = (
    <ActionButton
      kind={isEmpty ? 'secondary' : 'primary'}
      icon="add"
      label={t('home.newMap')}
      onPress={home.createMap}
    />
  );

  return (
    <ScreenFrame
      layout="fill"
      footer={!isWide && newMapButton}
      topBar={
        <HomeHeader mapCount={mapCount}>
          {isWide && newMapButton}
          <HelpButton helpKey="home.help" />
          <HomeMenu
            mapCount={mapCount}
            deletedMapCount={home.deletedMapCount}
            onOpenFile={home.openFile}
            onBackUp={home.backUpAllMaps}
          />
        </HomeHeader>
      }
    >
      {home.listStatus === 'loading' && <LoadingState />}
      {home.listStatus === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('home.listFailed')}
          message={t('storage.errors.storageFailed')}
        >
          <ActionButton label={t('common.retry')} onPress={home.retryListing} />
        </EmptyState>
      )}
      {isEmpty && (
        <NoMapsState
          isCreatingSample={home.isCreatingSample}
          onImport={home.createMap}
          onOpenSample={home.openSample}
          onOpenFile={home.openFile}
        />
      )}
      {home.listStatus === 'ready' && mapCount > 0 && (
        <MapGrid summaries={home.summaries} onOpen={home.openMap} onAction={home.runMapAction} />
      )}
    </ScreenFrame>
  );
}
