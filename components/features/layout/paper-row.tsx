import { StyleSheet, View } from 'react-native';

import { PillGroup, RowContent } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { PAPER_FORMATS, splitPaper } from '@/core/page/paper';
import { useTranslator } from '@/hooks/use-translator';
import type { Paper } from '@/types/layout';

interface PaperRowProps {
  value: Paper;
  onChange: (paper: Paper) => void;
}

export function PaperRow({ value, onChange }: PaperRowProps) {
  const { t } = useTranslator();
  const { format, orientation } = splitPaper(value);
  return (
    <RowContent>
      <View style={styles.groups}>
        <PillGroup
          label={t('layout.paper')}
          value={format}
          options={PAPER_FORMATS.map((option) => ({ value: option, label: option }))}
          onChange={(chosenFormat) => onChange(`${chosenFormat}${orientation}`)}
        />
        <PillGroup<typeof orientation>
          isLabelHidden
          label={t('layout.orientation')}
          value={orientation}
          options={[
            { value: 'P', label: t('layout.portrait'), icon: 'tablet-portrait-outline' },
            { value: 'L', label: t('layout.landscape'), icon: 'tablet-landscape-outline' },
          ]}
          onChange={(chosenOrientation) => onChange(`${format}${chosenOrientation}`)}
        />
      </View>
    </RowContent>
  );
}

const styles = StyleSheet.create({ groups: { gap: SPACING.sm } });
