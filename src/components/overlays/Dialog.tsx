import { colors } from '@oriole/client/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../buttons/Button';
import { useSurface } from '../foundation/surface';
import { Text } from '../foundation/Text';
import { ModalBackdrop } from './ModalBackdrop';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  /** Without it, the dialog is a notice with one button. */
  onCancel?: () => void;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useSurface() === 'dark' ? colors.dark.surface : colors.light.background;

  function dismiss(): void {
    if (!isLoading) {
      (onCancel ?? onConfirm)();
    }
  }

  return (
    <ModalBackdrop isVisible={isVisible} onDismiss={dismiss}>
      <View pointerEvents="box-none" className="flex-1 items-center justify-center px-6 py-16">
        <View
          testID="dialog"
          onAccessibilityEscape={dismiss}
          className="w-full max-w-[400px] shrink gap-2 rounded-sheet p-5 pt-6"
          style={{ backgroundColor }}
        >
          <ScrollView alwaysBounceVertical={false} className="grow-0" contentContainerClassName="gap-2 pb-3">
            <Text role="heading" variant="titleSmall" className="text-center">
              {title}
            </Text>
            <Text tone="secondary" className="text-center">
              {message}
            </Text>
            {children}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          {onCancel && (
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="ghost"
              isDisabled={isLoading}
              onPress={onCancel}
            />
          )}
        </View>
      </View>
    </ModalBackdrop>
  );
}
