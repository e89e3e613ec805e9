import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SPACING } from '@/theme';
import { FollowMeToggle } from '../location/FollowMeToggle';
import { AccuracyAddress } from './AccuracyAddress';
import { DisplaySettings } from './DisplaySettings';
import { LanguageSettings } from './LanguageSettings';
import { SettingsLink } from './SettingsLink';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.settings')}>
      <ScrollContent style={styles.content}>
        <FollowMeToggle />
        <View>
          <SettingsLink href="/notifications" icon="bell-outline" title={t('notifications.title')} />
          <SettingsLink href="/widget" icon="widgets-outline" title={t('widget.title')} />
          <LanguageSettings />
        </View>
        <View>
          <DisplaySettings />
          <SettingsLink href="/feedback" icon="email-outline" title={t('feedback.title')} />
          <SettingsLink href="/data" icon="shield-outline" title={t('settings.data.title')} />
        </View>
        <AccuracyAddress />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
});
