import { useMapSharing } from '@/hooks/library/use-map-sharing';
import type { Settings } from '@/services/settings-file';

import { useNotices } from './use-notices';
import { useSettings } from './use-settings';

export function useAbout() {
  const languageChoice = useSettings((state) => state.languageChoice);
  const chooseLanguage = useSettings((state) => state.chooseLanguage);
  const { backUpAllMaps } = useMapSharing();
  const { showFailure } = useNotices();

  return {
    languageChoice,
    changeLanguage: (choice: Settings['languageChoice']) =>
      chooseLanguage(choice).catch((error) => showFailure(error, 'about.language.saveFailed')),
    backUpAllMaps,
  };
}
