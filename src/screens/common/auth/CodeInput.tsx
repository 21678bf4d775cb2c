import { colors, tokens } from '@oriole/client/design';
import { SIGN_IN_CODE_LENGTH } from '@oriole/domain';
import { clsx } from 'clsx';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

const CELL_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

// The library gives every cell the same style, so the cells are transparent and their fills are drawn behind them.
const styles = StyleSheet.create({
  row: { gap: tokens.spacing.sm },
  cell: {
    flex: 1,
    width: 0,
    height: tokens.size.otpCell,
    margin: 0,
    padding: 0,
    borderWidth: tokens.size.border.focused,
    borderBottomWidth: tokens.size.border.focused,
    borderRadius: tokens.radius.card,
    color: colors.onBrand,
    fontSize: tokens.typography.scale.title.fontSize,
    fontWeight: '700',
  },
});

export interface CodeInputHandle {
  clear: () => void;
}

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  hasError: boolean;
  ref: Ref<CodeInputHandle>;
}

export function CodeInput({ code, onChange, hasError, ref }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const otpInput = useRef<OtpTextInput>(null);
  // The library calls several handlers in a row, before `code` has been rendered again.
  const latestCode = useRef(code);
  useImperativeHandle(ref, () => ({ clear: () => otpInput.current?.clear() }), []);

  function updateCode(text: string): void {
    const nextCode = text.replace(/\D/g, '').slice(-SIGN_IN_CODE_LENGTH);
    if (nextCode !== latestCode.current) {
      latestCode.current = nextCode;
      onChange(nextCode);
    }
  }

  /** A paste or an SMS autofill lands in one cell, and deleting a middle digit leaves a gap. */
  function redistributeDigits(cellText: string, cellIndex: number): void {
    if (cellText !== latestCode.current.charAt(cellIndex)) {
      otpInput.current?.setValue(latestCode.current);
    }
  }

  /** The library throws on Backspace in a cell that follows an empty one. */
  function keepFocusAtEnd(): void {
    const [firstEmptyCell, ...laterCells] = otpInput.current?.inputs.slice(latestCode.current.length) ?? [];
    if (laterCells.some((cell) => cell.isFocused())) {
      firstEmptyCell?.focus();
    }
  }

  return (
    <View>
      <View className="absolute inset-0 flex-row gap-2">
        {CELL_INDEXES.map((index) => (
          <View
            key={index}
            className={clsx(
              'flex-1 rounded-card',
              index < code.length ? 'bg-brand' : 'border border-dark-input-border bg-dark-input-background',
            )}
          />
        ))}
      </View>
      <OtpTextInput
        ref={otpInput}
        aria-label={t('auth.code.label')}
        autoFocus
        inputCount={SIGN_IN_CODE_LENGTH}
        maxLength={SIGN_IN_CODE_LENGTH + 1}
        keyboardType="number-pad"
        keyboardAppearance="dark"
        selectionColor={colors.brand}
        textContentType="oneTimeCode"
        autoComplete="sms-otp"
        maxFontSizeMultiplier={1.4}
        tintColor={hasError ? colors.dark.error : colors.brand}
        offTintColor={hasError && code === '' ? colors.dark.error : 'transparent'}
        containerStyle={styles.row}
        textInputStyle={styles.cell}
        handleTextChange={updateCode}
        handleCellTextChange={redistributeDigits}
        onFocus={keepFocusAtEnd}
      />
    </View>
  );
}
