import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { TabBar } from '@/components/TabBar';

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? 'primaryColor' : 'textMuted'} />
    ),
  };
}

export default function TabsRoute(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={createTabOptions('Children', 'child')} />
      <Tabs.Screen name="memories" options={createTabOptions('Memories', 'memories')} />
      <Tabs.Screen name="settings" options={createTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
