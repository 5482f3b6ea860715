import { useState } from 'react';

import { PagePreview } from '@/components/drawing/page-preview';
import { DescriptionSettings } from '@/components/features/layout/description-settings';
import { PageSection } from '@/components/features/layout/page-section';
import { SymbolSection } from '@/components/features/layout/symbol-section';
import { TitleSettings } from '@/components/features/layout/title-settings';
import { Banner, BarTextScope, PillGroup, ScreenFrame, SplitLayout, TopBar } from '@/components/ui';
import { useLayoutSettings } from '@/hooks/course/use-layout-settings';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

const SECTIONS = ['symbols', 'title', 'descriptions', 'page'] as const;

export function LayoutScreen({ route }: ScreenProps<'Layout'>) {
  const { t } = useTranslator();
  const { courseId } = route.params;
  const settings = useLayoutSettings(courseId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('symbols');
  const subtitle = settings.course?.name ?? t('layout.allCourses');

  return (
    <ScreenFrame
      layout="fill"
      topBar={<TopBar title={t('layout.title')} subtitle={subtitle} helpKey="layout.help" />}
    >
      <SplitLayout hasFixedSplit preview={<PagePreview scenes={[settings.page.scene]} />}>
        <BarTextScope>
          <PillGroup
            isLabelHidden
            label={t('layout.sections.label')}
            value={section}
            options={SECTIONS.map((value) => ({ value, label: t(`layout.sections.${value}`) }))}
            onChange={setSection}
          />
        </BarTextScope>
        {section === 'symbols' && <SymbolSection {...settings} />}
        {section === 'title' && <TitleSettings courseId={courseId} />}
        {section === 'descriptions' && <DescriptionSettings courseId={courseId} />}
        {section === 'page' && <PageSection {...settings} />}
        {settings.hasOverrides && (
          <Banner
            message={t('layout.hasOverrides')}
            actions={[{ label: t('layout.useMapLayout'), onPress: settings.clearOverrides }]}
          />
        )}
      </SplitLayout>
    </ScreenFrame>
  );
}
