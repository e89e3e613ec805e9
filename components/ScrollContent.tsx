import { type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps extends PropsWithChildren {
  /** Enables pull to refresh. */
  isRefreshable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ScrollContent({ isRefreshable, style, children }: ScrollContentProps): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
});
