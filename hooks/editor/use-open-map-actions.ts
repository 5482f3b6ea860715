import { useNavigation } from '@react-navigation/native';

import { useMapSharing } from '@/hooks/library/use-map-sharing';
import { useServices } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useApplyEdit, useDocumentValue } from '@/hooks/use-document';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';

export function useOpenMapActions() {
  const { t } = useTranslator();
  const { navigate } = useNavigation();
  const { documentPicker } = useServices();
  const { shareMap } = useMapSharing();
  const { promptName } = useDialogs();
  const { showInfo, showFailure } = useNotices();
  const applyEdit = useApplyEdit();
  const mapId = useDocumentValue((document) => document.id);
  const name = useDocumentValue((document) => document.name);
  const isLocked = useDocumentValue((document) => document.locked);

  const renameMap = async () => {
    const newName = await promptName({ title: t('common.rename'), initialValue: name });
    if (newName !== null) applyEdit((document) => ({ ...document, name: newName }));
  };

  const toggleLock = () => {
    applyEdit((document) => ({ ...document, locked: !isLocked }));
    showInfo(t(isLocked ? 'course.mapMenu.unlocked' : 'course.mapMenu.locked'));
  };

  const importCourses = async () => {
    const file = await documentPicker.pickDocument().catch(showFailure);
    if (file) navigate('CourseImport', { file, target: 'openMap' });
  };

  const sendMap = () => shareMap(mapId);

  return { name, isLocked, renameMap, toggleLock, importCourses, sendMap };
}
