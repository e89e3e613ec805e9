import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme';
import { MapFailure } from '../MapFailure';
import { PlaybackControls } from './PlaybackControls';
import { RadarLegend } from './RadarLegend';
import type { Radar } from './useRadar';

export function RadarPanel({ radar: { playback, failure, retry } }: { radar: Radar }): ReactNode {
  const { t } = useTranslation();
  if (failure) {
    return (
      <MapFailure
        title={t('map.radar.unavailable')}
        message={t(`map.radar.failure.${failure}`)}
        onRetry={retry}
      />
    );
  }

  return (
    <View style={styles.panel}>
      <RadarLegend />
      {playback ? (
        <PlaybackControls playback={playback} />
      ) : (
        <Skeleton>
          <SkeletonBlock width="30%" height={20} />
          <SkeletonBlock height={42} />
        </Skeleton>
      )}
      <Text variant="caption" color="textSecondary">
        {t('map.radar.credit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
