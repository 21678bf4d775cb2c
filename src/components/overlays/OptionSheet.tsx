import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../foundation/Divider';
import { Text } from '../foundation/Text';
import { RadioRow } from '../selection/RadioRow';
import { ModalSheet } from './ModalSheet';

interface OptionSheetProps<Value extends string> {
  isVisible: boolean;
  title: string;
  hint?: string;
  options: readonly { value: Value; label: string; subtitle?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A list of radio rows that closes on selection. */
export function OptionSheet<Value extends string>({
  hint,
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(selectedValue: Value): void {
    sheetProps.onClose();
    if (selectedValue !== value) {
      onChange(selectedValue);
    }
  }

  return (
    <ModalSheet {...sheetProps}>
      {Boolean(hint) && (
        <Text variant="bodySmall" tone="secondary" className="mb-1">
          {hint}
        </Text>
      )}
      <View role="radiogroup">
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {index > 0 && <Divider />}
            <RadioRow
              label={option.label}
              subtitle={option.subtitle}
              isSelected={option.value === value}
              onPress={() => selectOption(option.value)}
            />
          </Fragment>
        ))}
      </View>
    </ModalSheet>
  );
}
