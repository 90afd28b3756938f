import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {ActionListScreen} from '../screens/actions/ActionListScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {RouteListScreen} from '../screens/routes/RouteListScreen';
import {TreeScreen} from '../screens/tree/TreeScreen';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Tree" component={TreeScreen} />
      <Tabs.Screen name="Routes" component={RouteListScreen} />
      <Tabs.Screen name="Actions" component={ActionListScreen} />
    </Tabs.Navigator>
  );
}
