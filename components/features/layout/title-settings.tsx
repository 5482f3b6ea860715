import { RowGroup, StepperRow, SwitchRow, TextField } from '@/components/ui';
import { useLayoutSettings } from '@/hooks/course/use-layout-settings';
import { useTranslator } from '@/hooks/use-translator';

import { PositionRow } from './position-row';

const MAX_TITLE_LENGTH = 120;

export function TitleSettings({ courseId }: { courseId: string | null }) {
  const { layout, page, mapName, titleText, changeLayout, changeTitleText } =
    useLayoutSettings(courseId);
  const { t } = useTranslator();
  return (
    <>
      <TextField
        label={t('layout.titleText')}
        placeholder={mapName}
        maxLength={MAX_TITLE_LENGTH}
        value={titleText}
        onChangeText={changeTitleText}
      />
      <RowGroup>
        <SwitchRow
          label={t('layout.showTitle')}
          value={layout.showTitle}
          onChange={(showTitle) => changeLayout({ showTitle })}
        />
        <StepperRow
          label={t('layout.titleSize')}
          unit="pt"
          min={8}
          max={72}
          step={2}
          value={layout.titlePt}
          onChange={(titlePt) => changeLayout({ titlePt })}
        />
        <SwitchRow
          label={t('layout.showTime')}
          value={layout.showTime}
          onChange={(showTime) => changeLayout({ showTime })}
        />
        {page.regions.title && (
          <PositionRow
            label={t('layout.titlePosition')}
            position={layout.titlePos}
            blockSize={page.regions.title}
            pageSize={page.scene}
            onChange={(titlePos) => changeLayout({ titlePos })}
          />
        )}
      </RowGroup>
    </>
  );
}
