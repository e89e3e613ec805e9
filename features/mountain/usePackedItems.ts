import type { PackingItem } from '@copriti/core/mountain';
import { type CalendarDate, getRomeDate } from '@copriti/core/time';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

interface PackingChange {
  item: PackingItem;
  isPacked: boolean;
}

/** The checked items of one outing. Each change also deletes those of past dates. */
export function usePackedItems(
  placeId: string,
  date: CalendarDate,
): { packedItems: PackingItem[]; updateItem: (change: PackingChange) => void } {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['packedItems', placeId, date];

  const { data: rows = [] } = useQuery({
    queryKey,
    queryFn: () =>
      database.getAllAsync<{ item: PackingItem }>(
        'SELECT item FROM packed_items WHERE place_id = ? AND date = ?',
        [placeId, date],
      ),
  });
  const { mutate: updateItem } = useMutation({
    async mutationFn({ item, isPacked }: PackingChange) {
      await database.runAsync('DELETE FROM packed_items WHERE date < ?', [getRomeDate(clock.getTime())]);
      await database.runAsync(
        isPacked
          ? 'INSERT OR IGNORE INTO packed_items (place_id, date, item) VALUES (?, ?, ?)'
          : 'DELETE FROM packed_items WHERE place_id = ? AND date = ? AND item = ?',
        [placeId, date, item],
      );
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { packedItems: rows.map(({ item }) => item), updateItem };
}
