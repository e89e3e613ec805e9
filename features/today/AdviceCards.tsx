import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';
import { ClothingCard } from './ClothingCard';
import { UmbrellaCard, type UmbrellaCardProps } from './UmbrellaCard';

export function AdviceCards({ advice, rainOutlook }: UmbrellaCardProps): ReactNode {
  return (
    <View style={styles.cards}>
      <UmbrellaCard advice={advice} rainOutlook={rainOutlook} />
      <ClothingCard advice={advice} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
