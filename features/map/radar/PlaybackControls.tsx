import { getRomeClockTime, MINUTE_MS } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import { TimeSlider } from './TimeSlider';
import type { Playback } from './usePlayback';

export function PlaybackControls({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { frame, presentTime, isPlaying } = playback;

  function formatOffset(minutes: number): string {
    if (minutes === 0) return t('map.radar.offset.present');
    return t(minutes < 0 ? 'map.radar.offset.past' : 'map.radar.offset.future', {
      minutes: Math.abs(minutes),
    });
  }

  const clockTime = getRomeClockTime(frame.time);
  const description = `${t(`map.radar.kind.${frame.kind}`)} · ${formatOffset((frame.time - presentTime) / MINUTE_MS)}`;
  const action = isPlaying ? 'pause' : 'play';
  return (
    <View>
      <View aria-hidden style={!isLargeText && styles.timeRow}>
        <Text variant="headline" style={styles.digits}>
          {clockTime}
        </Text>
        <Text
          variant={isLargeText ? 'caption' : 'body'}
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.digits, styles.description]}
        >
          {description}
        </Text>
      </View>
      <View style={styles.controlRow}>
        <Touchable
          aria-label={t(`map.radar.${action}`)}
          onPress={playback.togglePlayback}
          style={[styles.playButton, { backgroundColor: colors.text }]}
        >
          <Icon name={action} size={28} color="background" />
        </Touchable>
        <TimeSlider playback={playback} valueText={`${clockTime}, ${description}`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.md },
  digits: { fontVariant: ['tabular-nums'] },
  // One line at any length: a row that wrapped for some frames would resize the map during playback.
  description: { flexShrink: 1 },
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xs },
  playButton: { alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_TARGET_SIZE / 2 },
});
