import type { ImminentRain } from '@copriti/core/nowcast';
import { renderRainPush } from '@copriti/core/rainPush';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { useNow } from '@/contexts/NowContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useSettings } from '@/contexts/useSettings';
import { CARD_RADIUS, SPACING } from '@/theme';
import { useUserTowns } from '../places/useUserTowns';
import { PushContent } from './PushContent';

const SAMPLE_RAIN: ImminentRain = { minutesUntilStart: 20, durationMinutes: 60, intensity: 'moderate' };
/** Onboarding shows the sample before the user has a town. */
const SAMPLE_TOWN = { id: '037006', name: 'Bologna' };

export function SamplePush(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [place = SAMPLE_TOWN] = useUserTowns();
  const push = renderRainPush(
    { place, rain: SAMPLE_RAIN, source: 'radar', startHour: undefined, now: useNow() },
    useSettings(),
  );

  return (
    <View accessible style={styles.section}>
      <SectionLabel label={t('notifications.sample')} />
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <PushContent push={push} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { borderRadius: CARD_RADIUS, paddingHorizontal: SPACING.xs },
});
