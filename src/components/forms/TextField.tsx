import { colors } from '@oriole/client/design';
import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useSurface } from '../foundation/surface';
import { Text } from '../foundation/Text';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  hint?: string;
  isOptional?: boolean;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  isOptional,
  isLabelHidden = false,
  leading,
  trailing,
  multiline = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const surface = useSurface();
  const palette = colors[surface];
  const [isFocused, setIsFocused] = useState(false);
  const isHighlighted = isFocused || Boolean(error);
  const restingBorderColor = isFocused ? palette.inputBorderFocused : palette.inputBorder;

  return (
    <View className={clsx('gap-2', className)}>
      {!isLabelHidden && <FieldLabel label={label} isOptional={isOptional} />}
      <View
        // The padding makes up for the thinner border, so that focusing moves nothing.
        className={clsx(
          'flex-row items-center gap-2.5',
          multiline ? 'rounded-text-area' : 'rounded-pill',
          isHighlighted ? 'border-2 px-[18px]' : 'border px-[19px] py-px',
        )}
        style={{ backgroundColor: palette.inputBackground, borderColor: error ? palette.error : restingBorderColor }}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          maxFontSizeMultiplier={2}
          keyboardAppearance={surface}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.text}
          // No line height: with one, iOS shifts and clips the text of a single-line input.
          className={clsx(
            'min-w-0 flex-1 px-0 text-[16px]',
            multiline ? 'max-h-40 min-h-[76px] py-3' : 'min-h-touch-target py-0',
          )}
          style={{ color: palette.text }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" tone="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
