import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface BottomEdge {
  /** The system inset that the screen must keep clear. It is 0 above a tab bar, which keeps it clear itself. */
  bottomInset: number;
  tabBarHeight: number;
}

export function useBottomEdge(): BottomEdge {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return tabBarHeight === undefined
    ? { bottomInset: insets.bottom, tabBarHeight: 0 }
    : { bottomInset: 0, tabBarHeight };
}
