import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { GlossaryScreen } from '../screens/Glossary/Glossary';
import { HomeScreen } from '../screens/Home/Home';
import { ReferenceHomeScreen } from '../screens/Reference/ReferenceHome';
import { SettingsScreen } from '../screens/Settings/Settings';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Reference" component={ReferenceHomeScreen} />
      <Tabs.Screen name="Glossary" component={GlossaryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
