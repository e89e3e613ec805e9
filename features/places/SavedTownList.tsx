import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { EmptyState } from '@/components/EmptyState';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { DraggableTownRow } from './DraggableTownRow';
import { EditableTownRow } from './EditableTownRow';
import { SavedTownListHeader } from './SavedTownListHeader';
import type { SavedPlace } from './savedPlaceRepository';
import { useReorderPlaces } from './useSavedPlaces';
import { useSavedTowns } from './useUserTowns';

export function SavedTownList({ isEditing }: { isEditing: boolean }): ReactNode {
  const { t } = useTranslation();
  const savedTowns = useSavedTowns();
  const reorderPlaces = useReorderPlaces();
  // A dropped row would jump back if the list waited for the database.
  const [pendingOrder, setPendingOrder] = useState<SavedPlace[] | null>(null);
  const towns = pendingOrder ?? savedTowns;
  // Leaves the screen's edge to iOS's back gesture.
  const panGesture = useMemo(() => Gesture.Pan().hitSlop({ left: -SCREEN_PADDING }), []);

  function moveTown(fromIndex: number, toIndex: number): void {
    const reorderedTowns = reorderItems(towns, fromIndex, toIndex);
    const placeIds = reorderedTowns.map(({ id }) => id);
    setPendingOrder(reorderedTowns);
    reorderPlaces(placeIds, { onSettled: () => setPendingOrder(null) });
    AccessibilityInfo.announceForAccessibility(
      t('places.edit.moved', { position: toIndex + 1, total: towns.length }),
    );
  }

  return (
    <ReorderableList
      data={towns}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) =>
        isEditing ? (
          <EditableTownRow town={item} index={index} townCount={towns.length} onMove={moveTown} />
        ) : (
          <DraggableTownRow town={item} isDraggable={towns.length > 1} />
        )
      }
      onReorder={({ from, to }) => moveTown(from, to)}
      panGesture={panGesture}
      ListHeaderComponent={SavedTownListHeader}
      ListEmptyComponent={
        <EmptyState title={t('places.empty.title')} message={t('places.empty.listMessage')} />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
});
