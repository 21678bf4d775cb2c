import { colors, tokens } from '@oriole/client/design';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../foundation/Icon';
import { Text } from '../foundation/Text';

const VISIBILITY_MS = 4500;

interface ToastOptions {
  message: string;
  title?: string;
  tone?: 'neutral' | 'success' | 'error';
  onPress?: () => void;
}

export function showToast({ message, title, tone = 'neutral', onPress }: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
  Toast.show({
    type: tone,
    text1: title,
    text2: message,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

function createToastRenderer(icon: IconName, iconColor: string): ToastConfig[string] {
  return function renderToast({ text1, text2, isVisible, onPress }: ToastConfigParams<unknown>) {
    return (
      <View aria-hidden={!isVisible} className="w-full px-gutter">
        <Touchable
          onPress={onPress}
          className="min-h-list-row flex-row items-center gap-3 rounded-card bg-dark-secondary px-4 py-3"
          style={{ boxShadow: tokens.shadow.floating }}
        >
          <Icon name={icon} size={22} color={iconColor} />
          <View className="flex-1">
            {Boolean(text1) && (
              <Text variant="bodySmall" weight="bold" tone="inverse">
                {text1}
              </Text>
            )}
            <Text variant="bodySmall" weight={text1 ? 'regular' : 'medium'} tone="inverse">
              {text2}
            </Text>
          </View>
        </Touchable>
      </View>
    );
  };
}

const TOAST_CONFIG: ToastConfig = {
  neutral: createToastRenderer('information-circle', colors.brand),
  success: createToastRenderer('checkmark-circle', colors.dark.success),
  error: createToastRenderer('alert-circle', colors.dark.error),
};

/**
 * Toasts appear in the host that was mounted last, so a modal renders its own above the app's.
 * A host that unmounts passes its visible toast to the next one.
 */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const visibleToast = useRef<ToastShowParams | null>(null);

  useEffect(
    () => () => {
      if (visibleToast.current) {
        Toast.show(visibleToast.current);
      }
    },
    [],
  );

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + tokens.spacing.xs}
      visibilityTime={VISIBILITY_MS}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
      onShow={(toast) => (visibleToast.current = toast)}
      onHide={() => (visibleToast.current = null)}
    />
  );
}
