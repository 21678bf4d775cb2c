import { colors } from '@oriole/client/design';
import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Icon, TabBar, type IconName } from '@/components';

type FilledIconName<Name = IconName> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.foreground, background: colors.light.background },
};

// Screens draw their own headers. The back-button menu would bypass `usePreventRemove`.
export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  headerBackButtonMenuEnabled: false,
};

export const TAB_SCREEN_OPTIONS: BottomTabNavigationOptions = { headerShown: false };

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function createTabOptions(title: string, icon: FilledIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={color} size={size} />
    ),
  };
}
