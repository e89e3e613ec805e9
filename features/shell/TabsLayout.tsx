import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
