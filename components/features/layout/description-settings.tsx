import { PillRow, RowGroup, StepperRow, SwitchRow } from '@/components/ui';
import { useLayoutSettings } from '@/hooks/course/use-layout-settings';
import { useTranslator } from '@/hooks/use-translator';
import type { DescriptionStyle } from '@/types/layout';

import { PositionRow } from './position-row';

const DESCRIPTION_STYLES: readonly DescriptionStyle[] = ['symbols', 'words', 'both'];

export function DescriptionSettings({ courseId }: { courseId: string | null }) {
  const { layout, page, changeLayout } = useLayoutSettings(courseId);
  const { t } = useTranslator();
  return (
    <RowGroup>
      <SwitchRow
        label={t('layout.showPanel')}
        value={layout.showDescPanel}
        onChange={(showDescPanel) => changeLayout({ showDescPanel })}
      />
      <PillRow
        label={t('layout.panelStyle')}
        value={layout.descStyle}
        options={DESCRIPTION_STYLES.map((value) => ({
          value,
          label: t(`layout.panelStyles.${value}`),
        }))}
        onChange={(descStyle) => changeLayout({ descStyle })}
      />
      <StepperRow
        label={t('layout.cellSize')}
        unit="mm"
        min={3}
        max={12}
        step={0.5}
        value={layout.descCellMm}
        onChange={(descCellMm) => changeLayout({ descCellMm })}
      />
      {page.regions.descriptionPanel && (
        <PositionRow
          label={t('layout.panelPosition')}
          position={layout.descPanelPos}
          blockSize={page.regions.descriptionPanel}
          pageSize={page.scene}
          onChange={(descPanelPos) => changeLayout({ descPanelPos })}
        />
      )}
    </RowGroup>
  );
}
