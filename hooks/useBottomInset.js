import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** `contentInset` keeps content above the home indicator. On a tab screen the tab bar already does. */
export function useBottomInset() {
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const { bottom } = useSafeAreaInsets();
  return { tabBarHeight, contentInset: tabBarHeight > 0 ? 0 : bottom };
}
