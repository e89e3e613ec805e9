import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function TodaySkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.row}>
        <SkeletonBlock width="50%" height={104} />
        <SkeletonBlock width={104} height={104} />
      </View>
      <SkeletonBlock height={22} />
      <SkeletonBlock height={22} />
      <SkeletonBlock width="60%" height={22} />
      <View style={styles.row}>
        <SkeletonBlock width="48%" height={100} />
        <SkeletonBlock width="48%" height={100} />
      </View>
      <SkeletonBlock height={76} />
      <SkeletonBlock height={120} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
