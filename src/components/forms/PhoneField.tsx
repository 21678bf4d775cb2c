import { PHONE_COUNTRIES } from '@oriole/client/account';
import { formatNationalPhone, getPhoneCountry, type CountryCode } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../foundation/Icon';
import { useSurface } from '../foundation/surface';
import { Text } from '../foundation/Text';
import { CountrySheet } from './CountrySheet';
import { TextField, type TextFieldProps } from './TextField';

const MAX_PHONE_TEXT_LENGTH = 30;

interface PhoneFieldProps extends TextFieldProps {
  countryCode: CountryCode;
  onCountryChange: (countryCode: CountryCode) => void;
}

/** Holds the typed text; the form parses it with `normalizePhone(value, countryCode)`. */
export function PhoneField({ countryCode, onCountryChange, onChangeText, ...props }: PhoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const isDark = useSurface() === 'dark';
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const callingCode = `+${PHONE_COUNTRIES.find((country) => country.countryCode === countryCode)?.callingCode ?? ''}`;

  /** Autofill and the clipboard supply international numbers, whose calling code belongs in the country button. */
  function changeText(text: string): void {
    const textCountryCode = getPhoneCountry(text);
    const country = PHONE_COUNTRIES.find((candidate) => candidate.countryCode === textCountryCode);
    if (country) {
      onCountryChange(country.countryCode);
    }
    onChangeText?.(country ? formatNationalPhone(text) : text);
  }

  const countryButton = (
    <Touchable
      aria-label={t('common.countryCodeValue', { callingCode })}
      hitSlop={{ left: 18 }}
      onPress={() => setIsSheetVisible(true)}
      className="min-h-touch-target flex-row items-center gap-1.5"
    >
      <Text weight="semibold" tone="muted" maxFontSizeMultiplier={1.3}>
        {countryCode}
      </Text>
      <Text weight="semibold" maxFontSizeMultiplier={1.3}>
        {callingCode}
      </Text>
      <Icon name="chevron-down" size="sm" tone="muted" />
      <View className={isDark ? 'ml-1 h-6 w-px bg-dark-track' : 'ml-1 h-6 w-px bg-connector'} />
    </Touchable>
  );

  return (
    <>
      <TextField
        inputMode="tel"
        maxLength={MAX_PHONE_TEXT_LENGTH}
        leading={countryButton}
        onChangeText={changeText}
        {...props}
      />
      <CountrySheet
        isVisible={isSheetVisible}
        value={countryCode}
        onChange={onCountryChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
