import { capitalize, DIALECT_CODES, type DialectCode } from '@copriti/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { type Choice, ChoiceGrid } from '@/components/Choices';
import { Text } from '@/components/Text';
import { useSettings, useUpdateSettings } from '@/contexts/useSettings';
import { SampleSentence } from '../settings/SampleSentence';
import { type StepProps, StepScreen } from './StepScreen';
import { useIsCompactLayout } from './useIsCompactLayout';

type DialectChoice = DialectCode | 'town' | null;

// A dialect's code is the name of its city.
const CITY_CHOICES = DIALECT_CODES.map((value) => ({ value, label: capitalize(value) }));

interface DialectStepProps extends StepProps {
  /** Whether the dialect is to be that of the town, which the last step asks for. */
  usesTownDialect: boolean;
  onChangeUsesTownDialect: (usesTownDialect: boolean) => void;
}

export function DialectStep({
  navigation,
  usesTownDialect,
  onChangeUsesTownDialect,
}: DialectStepProps): ReactNode {
  const { t } = useTranslation();
  const { dialectCode } = useSettings();
  const updateSettings = useUpdateSettings();
  const isCompact = useIsCompactLayout();
  const choices: Choice<DialectChoice>[] = [
    { value: null, label: t('settings.dialect.none') },
    { value: 'town', label: t('onboarding.townDialect') },
    ...CITY_CHOICES,
  ];

  function selectDialect(choice: DialectChoice): void {
    onChangeUsesTownDialect(choice === 'town');
    updateSettings({ dialectCode: choice === 'town' ? null : choice });
  }

  return (
    <StepScreen
      navigation={navigation}
      actions={<Button label={t('onboarding.next')} onPress={navigation.showNextStep} />}
    >
      <Text role="heading" variant="headline">
        {t('onboarding.dialectQuestion')}
      </Text>
      <SampleSentence isProminent={!isCompact} />
      <ChoiceGrid
        choices={choices}
        selectedValue={usesTownDialect ? 'town' : dialectCode}
        onSelect={selectDialect}
      />
    </StepScreen>
  );
}
