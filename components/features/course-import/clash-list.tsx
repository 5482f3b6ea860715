import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  AppText,
  ChoiceRow,
  NavigationRow,
  RowGroup,
  VirtualList,
} from '@/components/ui';
import { CONTENT_COLUMN, StickyFooter } from '@/components/ui/scroll-body';
import { SPACING } from '@/constants/metrics';
import type { ClashResolution, CodeClash } from '@/core/formats/code-clashes';
import type { CourseImport, ImportDraft } from '@/hooks/import/use-course-import';
import { useDialogs } from '@/hooks/use-dialogs';
import { useTranslator } from '@/hooks/use-translator';

const RESOLUTIONS: ClashResolution[] = ['keepExisting', 'replace', 'keepBoth'];

export function ClashList({ wizard, draft }: { wizard: CourseImport; draft: ImportDraft }) {
  const { t, formatDistance } = useTranslator();
  const { chooseOption } = useDialogs();
  const { resolutions, setResolutions } = wizard;
  const options = RESOLUTIONS.map((value) => ({
    value,
    label: t(`courseFile.clashes.${value}.label`),
    description: t(`courseFile.clashes.${value}.description`),
  }));
  const isSameSite = (clash: CodeClash) => clash.defaultResolution === 'keepExisting';
  const rows = draft.clashes
    .map((clash) => ({
      ...clash,
      resolution: resolutions.get(clash.key) ?? clash.defaultResolution,
    }))
    .sort((a, b) => Number(isSameSite(a)) - Number(isSameSite(b)));

  const describeDistance = (clash: CodeClash) => {
    const { metresPerPixel } = draft.scale;
    if (isSameSite(clash)) return t('courseFile.clashes.sameSite');
    if (metresPerPixel === null) return t('courseFile.clashes.otherSite');
    const distance = formatDistance(clash.distancePixels * metresPerPixel);
    return t('courseFile.clashes.distance', { distance });
  };

  const describeClash = (clash: CodeClash) => {
    const control = draft.preview.controlsByKey.get(clash.key);
    if (!control?.code || control.id === clash.existingControl.id) return describeDistance(clash);
    return `${describeDistance(clash)} · ${t('courseFile.clashes.newCode', { code: control.code })}`;
  };

  const resolveAllClashes = async () => {
    const resolution = await chooseOption({ title: t('courseFile.clashes.chooseForAll'), options });
    if (resolution) setResolutions(new Map(rows.map(({ key }) => [key, resolution])));
  };

  return (
    <>
      <View style={styles.list}>
        <VirtualList
          data={rows}
          keyExtractor={({ key }) => key}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              <AppText tone="secondary">
                {t('courseFile.clashes.intro', { count: rows.length })}
              </AppText>
              {rows.length > 1 && (
                <RowGroup>
                  <NavigationRow
                    icon="checkmark-done-outline"
                    label={t('courseFile.clashes.chooseForAll')}
                    onPress={resolveAllClashes}
                  />
                </RowGroup>
              )}
            </View>
          }
          renderItem={({ item }) => (
            <View style={styles.row}>
              <RowGroup>
                <ChoiceRow
                  label={item.code}
                  description={describeClash(item)}
                  value={item.resolution}
                  options={options}
                  onChange={(value) => setResolutions(new Map(resolutions).set(item.key, value))}
                />
              </RowGroup>
            </View>
          )}
        />
      </View>
      <StickyFooter>
        <ActionButton label={t('common.next')} onPress={wizard.confirmStep} />
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, flex: 1 },
  content: { padding: SPACING.lg },
  header: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  row: { paddingBottom: SPACING.sm },
});
