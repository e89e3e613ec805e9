import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_RADIUS, SPACING } from '@/theme';

/** Wraps the `SkeletonBlock`s that outline a screen's content while it loads. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {children}
    </View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 3, CARD_RADIUS),
        backgroundColor: colors.surface,
      }}
    />
  );
}

export function ListSkeleton({ rowCount, rowHeight }: { rowCount: number; rowHeight: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonBlock key={index} height={rowHeight} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, paddingTop: SPACING.sm },
});
