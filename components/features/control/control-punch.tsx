import { useNavigation } from '@react-navigation/native';

import { PunchPreview } from '@/components/features/punch/punch-preview';
import { ListRow, NavigationRow, RowGroup } from '@/components/ui';
import { findPunch } from '@/core/document/queries';
import { useDocumentValue } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { Control } from '@/types/control';

export function ControlPunch({ control, onRemove }: { control: Control; onRemove: () => void }) {
  const { t } = useTranslator();
  const { navigate } = useNavigation();
  const punch = useDocumentValue((document) => findPunch(document, control.punchId));
  const controlId = control.id;
  return (
    <RowGroup title={t('control.punch')}>
      {punch && (
        <NavigationRow
          label={t('punch.editor.editTitle')}
          description={punch.name}
          leading={<PunchPreview pins={punch.pins} />}
          onPress={() => navigate('PunchEditor', { punchId: punch.id, controlId })}
        />
      )}
      <NavigationRow
        icon="grid-outline"
        label={t('control.pickPunch')}
        onPress={() => navigate('PunchLibrary', { controlId })}
      />
      <NavigationRow
        icon="pencil-outline"
        label={t('punch.draw')}
        onPress={() => navigate('PunchEditor', { punchId: null, controlId })}
      />
      {punch && (
        <ListRow icon="close" tone="neutral" label={t('control.removePunch')} onPress={onRemove} />
      )}
    </RowGroup>
  );
}
