import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.today', icon: 'map-marker' },
  { routeName: 'map', labelKey: 'common.tabs.map', icon: 'radar' },
  { routeName: 'plans', labelKey: 'common.tabs.plans', icon: 'calendar-check' },
  { routeName: 'mountain', labelKey: 'common.tabs.mountain', icon: 'image-filter-hdr' },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: 'cog' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  /** A tab keeps its selected view, and drops any other parameter, such as the radar's `placeId`. */
  function openTab(routeName: string): void {
    const params = state.routes.find(({ name }) => name === routeName)?.params;
    navigation.navigate(routeName, params && 'view' in params ? { view: params.view } : undefined);
  }

  return (
    <View
      // VoiceOver announces tabs only inside the role `tabbar`, which Android rejects.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, borderColor: colors.divider, backgroundColor: colors.background },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => openTab(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size={28} color={color} />
            <Text variant="tabLabel" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, borderTopWidth: 1 },
  // A long label gets a wider tab, which keeps it off the screen's edge.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
