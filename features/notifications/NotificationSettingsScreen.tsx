import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SPACING } from '@/theme';
import { FridayOutingToggle } from '../plans/FridayOutingToggle';
import { FreshSnowToggle } from '../snow/FreshSnowToggle';
import { MorningTipToggle } from './MorningTipToggle';
import { NotificationToggle } from './NotificationToggle';
import { PermissionNotice } from './PermissionNotice';
import { RainSoonToggle } from './RainSoonToggle';
import { SamplePush } from './SamplePush';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('notifications.title')} hasBackButton>
      <ScrollContent>
        <PermissionNotice />
        <View style={styles.toggles}>
          <RainSoonToggle />
          <NotificationToggle kind="alert" description={t('alerts.toggleDescription')} />
          <MorningTipToggle />
          <FridayOutingToggle />
          <FreshSnowToggle />
        </View>
        <SamplePush />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggles: { flexGrow: 1, gap: SPACING.xxl, paddingVertical: SPACING.sm },
});
