import { colors, tokens } from '@oriole/client/design';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../buttons/IconButton';
import { useSurface } from '../foundation/surface';
import { Text } from '../foundation/Text';
import { ModalBackdrop } from './ModalBackdrop';

const SLIDE_DISTANCE = 160;

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

function SheetPanel({ title, onClose, children, footer }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const backgroundColor = useSurface() === 'dark' ? colors.dark.surface : colors.light.background;
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 260, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{
        flex: 1,
        justifyContent: 'flex-end',
        paddingTop: insets.top + tokens.spacing.lg,
        pointerEvents: 'box-none',
      }}
    >
      <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
        <View
          onAccessibilityEscape={onClose}
          className="shrink rounded-t-sheet"
          style={{ backgroundColor, paddingBottom: insets.bottom + tokens.spacing.md }}
        >
          <View className="flex-row items-center gap-3 p-gutter pb-2">
            <Text role="heading" variant="titleSmall" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            className="grow-0"
            contentContainerClassName="px-gutter py-1"
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View className="gap-2 px-gutter pt-3">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Its content is mounted only while it is visible, so the content's state resets on every opening. */
export function ModalSheet({ isVisible, ...panelProps }: SheetPanelProps & { isVisible: boolean }): ReactElement {
  return (
    <ModalBackdrop isVisible={isVisible} onDismiss={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </ModalBackdrop>
  );
}
