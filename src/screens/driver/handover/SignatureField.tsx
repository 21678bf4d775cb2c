import clsx from 'clsx';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FieldError, Text, TextButton } from '@/components';
import { useServices } from '@/services';
import type { SignatureDrawing, SignaturePadHandle } from '@/services/driver';

const PAD_HEIGHT_PER_WINDOW_HEIGHT = 0.24;

interface SignatureFieldProps {
  label: string;
  error?: string;
  onChange: (drawing: SignatureDrawing | null) => void;
  /** True from the start of a stroke until `onChange` has the drawing. */
  onDrawingChange: (isDrawing: boolean) => void;
}

export function SignatureField({ label, error, onChange, onDrawingChange }: SignatureFieldProps): ReactElement {
  const { t } = useTranslation();
  const { SignaturePad } = useServices().driver;
  const padRef = useRef<SignaturePadHandle>(null);
  const padHeight = useWindowDimensions().height * PAD_HEIGHT_PER_WINDOW_HEIGHT;

  function reportDrawing(drawing: SignatureDrawing | null): void {
    onChange(drawing);
    onDrawingChange(false);
  }

  function clearSignature(): void {
    padRef.current?.clear();
    reportDrawing(null);
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between px-1">
        <Text variant="bodySmall" weight="semibold" className="shrink">
          {label}
        </Text>
        <TextButton icon="refresh" label={t('common.clear')} onPress={clearSignature} />
      </View>
      <View
        className={clsx(
          'overflow-hidden rounded-card border-[1.5px] border-dashed bg-surface',
          error ? 'border-error' : 'border-control-border',
        )}
        style={{ height: padHeight }}
      >
        <SignaturePad ref={padRef} onStrokeStart={() => onDrawingChange(true)} onChange={reportDrawing} />
        <View pointerEvents="none" className="absolute inset-x-7 bottom-5 items-center border-t border-connector pt-2">
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {t('jobs.proof.signHint')}
          </Text>
        </View>
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
