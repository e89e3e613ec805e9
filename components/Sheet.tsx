import { useNavigation } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_RADIUS, SCREEN_PADDING, SPACING } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Keeps the height steady for content that changes while typing. */
  isFullHeight?: boolean;
}

/** A dialog at the bottom of the screen, open for as long as it is mounted. */
export function Sheet({ title, onClose, isFullHeight, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const panelStyle = {
    marginTop: insets.top + SPACING.xl,
    backgroundColor: colors.background,
    borderColor: colors.divider,
  };

  // A tab stays mounted, so its sheet would cover the screen that a tapped notification opens.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle, isFullHeight && styles.fullHeight]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SCREEN_PADDING,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_PADDING },
});
