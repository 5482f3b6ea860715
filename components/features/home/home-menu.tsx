import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton, MenuSheet, type MenuItem } from '@/components/ui';
import { useTranslator } from '@/hooks/use-translator';

interface HomeMenuProps {
  mapCount: number;
  deletedMapCount: number;
  onOpenFile: () => void;
  onBackUp: () => void;
}

export function HomeMenu({ mapCount, deletedMapCount, onOpenFile, onBackUp }: HomeMenuProps) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);

  const fileItems: MenuItem[] = [
    {
      label: t('home.openFile'),
      description: t('home.menu.openFileDescription'),
      icon: 'folder-open-outline',
      onPress: onOpenFile,
    },
    {
      label: t('home.menu.backUp'),
      description: t('home.menu.backUpDescription'),
      icon: 'archive-outline',
      disabled: mapCount === 0,
      onPress: onBackUp,
    },
  ];
  const screenItems: MenuItem[] = [
    {
      label: t('trash.title'),
      value: deletedMapCount > 0 ? String(deletedMapCount) : undefined,
      icon: 'trash-outline',
      onPress: () => navigation.navigate('RecentlyDeleted'),
    },
    {
      label: t('home.menu.about'),
      icon: 'information-circle-outline',
      onPress: () => navigation.navigate('About'),
    },
  ];

  return (
    <>
      <IconButton icon="menu" label={t('home.menu.title')} onPress={() => setIsOpen(true)} />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('home.menu.title')}
        sections={[{ items: fileItems }, { items: screenItems }]}
      />
    </>
  );
}
