import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceList } from '@/components/Choices';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useSettings, useUpdateSettings } from '@/contexts/useSettings';
import { LANGUAGE_CHOICES } from '@/locales/languageChoices';
import { SPACING } from '@/theme';
import { type StepProps, StepScreen } from './StepScreen';
import { useIsCompactLayout } from './useIsCompactLayout';

export function LanguageStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const isCompact = useIsCompactLayout();

  return (
    <StepScreen
      navigation={navigation}
      actions={<Button label={t('onboarding.next')} onPress={navigation.showNextStep} />}
    >
      <View style={styles.greeting}>
        <GrandmotherPortrait height={isCompact ? 96 : 190} clothingLevel={4} />
        <Text role="heading" variant="display">
          Copriti!
        </Text>
        <Text color="textSecondary" align="center">
          {t('onboarding.tagline')}
        </Text>
      </View>
      <View>
        <SectionLabel label={t('onboarding.languageQuestion')} />
        <ChoiceList
          choices={LANGUAGE_CHOICES}
          selectedValue={settings.language}
          onSelect={(language) => updateSettings({ language })}
        />
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  greeting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
