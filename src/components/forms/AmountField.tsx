import { formatAmountInput, type CurrencyFormat } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Text } from '../foundation/Text';
import { TextField, type TextFieldProps } from './TextField';

const MAX_AMOUNT_TEXT_LENGTH = 20;

/** Holds the typed text; the form parses it with `parseAmount`. */
export function AmountField({ currencySymbol, roundingUnit, ...props }: TextFieldProps & CurrencyFormat): ReactElement {
  const zeroAmount = formatAmountInput(0, roundingUnit);
  return (
    <TextField
      inputMode={zeroAmount.includes('.') ? 'decimal' : 'numeric'}
      placeholder={zeroAmount}
      maxLength={MAX_AMOUNT_TEXT_LENGTH}
      leading={<Text weight="semibold">{currencySymbol}</Text>}
      {...props}
    />
  );
}
