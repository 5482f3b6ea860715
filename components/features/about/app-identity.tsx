import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import appIcon from '@/assets/icons/icon.png';
import { AppText, Surface, Tag } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { useTranslator } from '@/hooks/use-translator';
import { version } from '@/package.json';

export function AppIdentity() {
  const { hairline } = usePalette();
  const { t } = useTranslator();
  return (
    <Surface style={styles.card}>
      <Image
        source={appIcon}
        accessibilityLabel=""
        style={[styles.icon, { borderColor: hairline }]}
      />
      <View style={styles.text}>
        <AppText variant="title">{t('about.appName')}</AppText>
        <AppText variant="small" tone="secondary">
          {t('about.tagline')}
        </AppText>
        <Tag tone="accent" label={t('about.version', { version })} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  icon: { width: 72, height: 72, borderWidth: 1, borderRadius: RADII.lg },
  text: { flex: 1, gap: SPACING.xs },
});
