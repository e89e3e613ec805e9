import type { PushText } from '@copriti/core/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_RADIUS, OUTLINE_WIDTH, SPACING } from '@/theme';
import { PushContent } from './PushContent';

interface PushBannerProps {
  push: PushText;
  onOpen: () => void;
  onClose: () => void;
}

export function PushBanner({ push, onOpen, onClose }: PushBannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + SPACING.sm;

  function handlePress(): void {
    onClose();
    onOpen();
  }

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.banner, { top, backgroundColor: colors.surface, borderColor: colors.text }]}
    >
      <Touchable aria-label={`${push.title}. ${push.body}`} onPress={handlePress} style={styles.content}>
        <PushContent push={push} />
      </Touchable>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    borderRadius: CARD_RADIUS,
    borderWidth: OUTLINE_WIDTH,
  },
  content: { flex: 1, marginRight: -SPACING.md },
});
