import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/Choices';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { CollectedData } from './CollectedData';
import { CreditList } from './CreditList';

const SECTIONS = ['privacy', 'credits'] as const;

export function DataScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('privacy');
  return (
    <Screen title={t('settings.data.title')} hasBackButton>
      <ScrollContent>
        <ChoiceRow
          choices={SECTIONS.map((value) => ({ value, label: t(`settings.${value}.title`) }))}
          selectedValue={section}
          onSelect={setSection}
        />
        {section === 'privacy' ? <CollectedData /> : <CreditList />}
      </ScrollContent>
    </Screen>
  );
}
