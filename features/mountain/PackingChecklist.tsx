import { getPackingList, type Outing } from '@copriti/core/mountain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/contexts/useFontScale';
import { SPACING } from '@/theme';
import { usePackedItems } from './usePackedItems';

export function PackingChecklist({ placeId, outing }: { placeId: string; outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const { packedItems, updateItem } = usePackedItems(placeId, outing.day.date);
  const width = useIsLargeText() ? '100%' : '48%';

  return (
    <View>
      <SectionLabel label={t('mountain.packing.title')} />
      <View style={styles.items}>
        {getPackingList(outing).map((item) => {
          const label = t(`mountain.packing.items.${item}`);
          const isPacked = packedItems.includes(item);
          return (
            <Touchable
              key={item}
              role="checkbox"
              aria-checked={isPacked}
              aria-label={label}
              onPress={() => updateItem({ item, isPacked: !isPacked })}
              style={[styles.item, { width }]}
            >
              <Icon name={isPacked ? 'check-circle' : 'circle-outline'} size={22} />
              <Text style={styles.label}>{label}</Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
