import type { Advice } from '@copriti/core/advice';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';
import { ClothingCard } from './ClothingCard';
import { UmbrellaCard } from './UmbrellaCard';

export function AdviceCards({ advice }: { advice: Advice }): ReactNode {
  return (
    <View style={styles.cards}>
      <UmbrellaCard advice={advice} />
      <ClothingCard advice={advice} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
