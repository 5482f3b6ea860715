import { useState } from 'react';

import { AppText, NavigationRow, RowGroup, Sheet } from '@/components/ui';
import { CREDITS } from '@/constants/credits';
import { useTranslator } from '@/hooks/use-translator';

export function CreditList() {
  const { t } = useTranslator();
  const [openCredit, setOpenCredit] = useState<(typeof CREDITS)[number] | null>(null);

  return (
    <>
      <RowGroup title={t('about.credits.title')}>
        {CREDITS.map((credit) => (
          <NavigationRow
            key={credit.name}
            label={credit.name}
            description={t(credit.descriptionKey)}
            onPress={() => setOpenCredit(credit)}
          />
        ))}
      </RowGroup>
      <Sheet
        isOpen={openCredit !== null}
        title={openCredit?.name ?? ''}
        onClose={() => setOpenCredit(null)}
      >
        <AppText selectable variant="small">
          {openCredit?.notice}
        </AppText>
      </Sheet>
    </>
  );
}
