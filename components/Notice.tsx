import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { sharedStyles } from './sharedStyles';

interface NoticeProps {
  icon: IconName;
  message: string;
  color?: ColorName;
}

/** A quiet line about the state of the data on screen. */
export function Notice({ icon, message, color = 'textSecondary' }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[sharedStyles.banner, { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
