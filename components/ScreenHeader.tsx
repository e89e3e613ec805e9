import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  titleIcon?: IconName;
  /** The place that the screen describes. */
  subtitle?: string;
  leadingAction?: IconButtonProps;
  trailingAction?: IconButtonProps;
}

export function ScreenHeader({
  title,
  titleIcon,
  subtitle,
  leadingAction,
  trailingAction,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.action}>{leadingAction && <IconButton {...leadingAction} />}</View>
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          {titleIcon && <Icon name={titleIcon} size={18} />}
          {title !== undefined && (
            <Text role="heading" variant="headerTitle" align="center" style={styles.title}>
              {title}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="headerSubtitle" color="textSecondary" align="center">
            {subtitle}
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
  titles: { flex: 1, paddingVertical: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
