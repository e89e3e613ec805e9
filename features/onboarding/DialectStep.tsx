import { capitalize, DIALECT_CODES } from '@copriti/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ChoiceGrid } from '@/components/Choices';
import { Text } from '@/components/Text';
import { useSettings, useUpdateSettings } from '@/contexts/useSettings';
import { DialectSuggestion } from '../settings/DialectSuggestion';
import { SampleSentence } from '../settings/SampleSentence';
import { type StepProps, StepScreen } from './StepScreen';
import { useIsTallWindow } from './useIsTallWindow';

// A dialect's code is the name of its city.
const CITY_CHOICES = DIALECT_CODES.map((value) => ({ value, label: capitalize(value) }));

export function DialectStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const isTallWindow = useIsTallWindow();
  const nextButton = <Button label={t('onboarding.next')} onPress={navigation.completeStep} />;

  return (
    <StepScreen navigation={navigation} actions={nextButton}>
      <Text role="heading" variant="headline">
        {t('onboarding.dialectQuestion')}
      </Text>
      <SampleSentence isProminent={isTallWindow} />
      <ChoiceGrid
        choices={[{ value: null, label: t('settings.dialect.none') }, ...CITY_CHOICES]}
        selectedValue={settings.dialectCode}
        onSelect={(dialectCode) => updateSettings({ dialectCode })}
      />
      <DialectSuggestion />
    </StepScreen>
  );
}
