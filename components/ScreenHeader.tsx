import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  titleIcon?: IconName;
  leadingAction?: IconButtonProps;
  trailingAction?: IconButtonProps;
}

export function ScreenHeader({
  title,
  titleIcon,
  leadingAction,
  trailingAction,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.action}>{leadingAction && <IconButton {...leadingAction} />}</View>
      <View style={styles.titleRow}>
        {titleIcon && <Icon name={titleIcon} size={18} />}
        {title !== undefined && (
          <Text role="heading" variant="title" align="center" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{trailingAction && <IconButton {...trailingAction} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.md },
  action: { width: TOUCH_TARGET_SIZE },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
