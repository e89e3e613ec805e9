import { useNavigation, useRouter } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { SCREEN_PADDING, SPACING } from '@/theme';
import type { IconButtonProps } from './IconButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  hasBackButton?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen: safe areas, header and keyboard. Its child is a `ScrollContent` or a list. */
export function Screen({
  hasBackButton,
  leadingAction,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  function goBack(): void {
    // The second tap of a double tap would close the screen beneath.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }

  const backAction: IconButtonProps = { icon: 'chevron-left', label: t('common.back'), onPress: goBack };
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, safeAreaStyle]}>
        <ScreenHeader leadingAction={hasBackButton ? backAction : leadingAction} {...headerProps} />
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});
