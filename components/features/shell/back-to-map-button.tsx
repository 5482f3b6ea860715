import { StackActions, useNavigation } from '@react-navigation/native';

import { ActionButton } from '@/components/ui';
import { useTranslator } from '@/hooks/use-translator';

export function BackToMapButton() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <ActionButton
      label={t('exporting.backToMap')}
      onPress={() => navigation.dispatch(StackActions.popTo('Editor'))}
    />
  );
}
