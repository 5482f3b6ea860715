import { PillRow, RowGroup, StepperRow } from '@/components/ui';
import {
  findSymbolStandard,
  STANDARD_SYMBOL_SIZES,
  SYMBOL_STANDARDS,
} from '@/core/course/symbol-sizes';
import type { LayoutSettingsModel } from '@/hooks/course/use-layout-settings';
import { useTranslator } from '@/hooks/use-translator';

export function SymbolSection({ layout, changeLayout }: LayoutSettingsModel) {
  const { t } = useTranslator();
  return (
    <RowGroup>
      <StepperRow
        label={t('layout.circleSize')}
        unit="mm"
        min={2}
        max={20}
        step={0.5}
        value={layout.circleMm}
        onChange={(circleMm) => changeLayout({ circleMm })}
      />
      <StepperRow
        label={t('layout.numberSize')}
        unit="pt"
        min={6}
        max={48}
        value={layout.numberPt}
        onChange={(numberPt) => changeLayout({ numberPt })}
      />
      <StepperRow
        label={t('layout.lineThickness')}
        unit="mm"
        min={0.1}
        max={2}
        step={0.05}
        value={layout.lineMm}
        onChange={(lineMm) => changeLayout({ lineMm })}
      />
      <StepperRow
        label={t('layout.lineGap')}
        unit="mm"
        min={0}
        max={5}
        step={0.25}
        value={layout.gapMm}
        onChange={(gapMm) => changeLayout({ gapMm })}
      />
      <PillRow
        label={t('layout.standardSizes')}
        value={findSymbolStandard(layout)}
        options={SYMBOL_STANDARDS.map((value) => ({
          value,
          label: t(`layout.standards.${value}`),
        }))}
        onChange={(standard) => standard && changeLayout(STANDARD_SYMBOL_SIZES[standard])}
      />
      <PillRow
        label={t('layout.numberPlacement')}
        description={layout.autoNumbers ? undefined : t('layout.manualHint')}
        value={layout.autoNumbers}
        options={[
          { value: true, label: t('layout.automatic') },
          { value: false, label: t('layout.manual') },
        ]}
        onChange={(autoNumbers) => changeLayout({ autoNumbers })}
      />
    </RowGroup>
  );
}
