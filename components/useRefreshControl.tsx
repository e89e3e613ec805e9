import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

/** The `refreshControl` of a scroll view or list. A pull refetches all the server data that is in use. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ queryKey: ['remote'], type: 'active' });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.textSecondary}
      colors={[colors.text]}
      progressBackgroundColor={colors.surface}
    />
  );
}
