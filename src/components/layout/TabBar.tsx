import { tokens } from '@oriole/client/design';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '@/services';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../foundation/Text';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { haptics } = useServices();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route: (typeof state.routes)[number], isFocused: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) {
      haptics.play('selection');
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      className="flex-row border-t border-hairline bg-background"
      style={{ paddingBottom: Math.max(insets.bottom - tokens.spacing.xs, tokens.spacing.xs) }}
    >
      {state.routes.map((route, index) => {
        const isFocused = index === state.index;
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const { light } = tokens.color;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            onPress={() => selectTab(route, isFocused)}
            className="min-h-tab-bar flex-1 items-center gap-0.5 pt-1.5"
          >
            <View
              className={clsx('items-center justify-center overflow-hidden rounded-pill', isFocused && 'bg-brand')}
              style={tokens.size.tabIndicator}
            >
              {tabBarIcon?.({
                focused: isFocused,
                color: isFocused ? light.text : light.textMuted,
                size: tokens.size.icon.md,
              })}
            </View>
            <Text
              variant="caption"
              weight={isFocused ? 'bold' : 'medium'}
              tone={isFocused ? 'default' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
