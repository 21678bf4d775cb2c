import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getHitSlop, Touchable } from '../buttons/Touchable';
import { Icon } from '../foundation/Icon';
import { TextField, type TextFieldProps } from './TextField';

const CLEAR_ICON_SIZE = 20;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t('common.clear')}
      hitSlop={getHitSlop(CLEAR_ICON_SIZE)}
      onPress={() => props.onChangeText('')}
    >
      <Icon name="close-circle" size={CLEAR_ICON_SIZE} tone="muted" />
    </Touchable>
  );
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
