import { AppIdentity } from '@/components/features/about/app-identity';
import { CreditList } from '@/components/features/about/credit-list';
import { ListRow, NavigationRow, PillRow, RowGroup, ScreenFrame, TopBar } from '@/components/ui';
import { useAbout } from '@/hooks/use-about';
import { useTranslator } from '@/hooks/use-translator';
import { LANGUAGE_CHOICES } from '@/services/settings-file';

export function AboutScreen() {
  const { t } = useTranslator();
  const { languageChoice, changeLanguage, backUpAllMaps } = useAbout();

  return (
    <ScreenFrame topBar={<TopBar title={t('about.title')} />}>
      <AppIdentity />
      <RowGroup note={t('about.language.note')}>
        <PillRow
          icon="language"
          label={t('about.language.label')}
          value={languageChoice}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: t(`about.language.${value}`),
          }))}
          onChange={changeLanguage}
        />
      </RowGroup>
      <RowGroup title={t('about.backup.title')}>
        <NavigationRow
          icon="archive-outline"
          label={t('about.backup.action')}
          description={t('about.backup.description')}
          onPress={backUpAllMaps}
        />
      </RowGroup>
      <RowGroup title={t('about.privacy.title')}>
        <ListRow
          icon="lock-closed-outline"
          tone="success"
          label={t('about.privacy.heading')}
          description={t('about.privacy.statement')}
        />
        <ListRow
          icon="cloud-outline"
          tone="info"
          label={t('about.privacy.backupHeading')}
          description={t('about.privacy.backupStatement')}
        />
      </RowGroup>
      <CreditList />
    </ScreenFrame>
  );
}
