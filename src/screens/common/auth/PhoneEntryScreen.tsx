import { resolvePhoneCountry, useRequestCode } from '@oriole/client/account';
import { colors, tokens } from '@oriole/client/design';
import { useErrorMessage } from '@oriole/client/formatting';
import { isTransientError } from '@oriole/domain';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, FocusedStatusBar, PhoneField, SurfaceProvider, Text } from '@/components';
import type { AuthScreenProps } from '@/routes/types';
import { ConsentText } from './ConsentText';
import { SignInHero } from './SignInHero';

/** Keeps the field's error and the button above the keyboard. */
const KEYBOARD_OFFSET = 140;

export function PhoneEntryScreen({ navigation }: AuthScreenProps<'PhoneEntry'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const [countryCode, setCountryCode] = useState(() => resolvePhoneCountry(getLocales()[0].regionCode));
  const [phoneText, setPhoneText] = useState('');
  const { mutate, reset, error, isPending } = useRequestCode();

  function sendCode(): void {
    mutate({ phoneText, countryCode }, { onSuccess: (sentCode) => navigation.navigate('CodeEntry', sentCode) });
  }

  return (
    <SurfaceProvider value="dark">
      <FocusedStatusBar surface="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1, backgroundColor: colors.dark.background }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <SignInHero />
        <View
          className="rounded-t-auth-sheet bg-dark-background px-gutter pt-7"
          style={{ paddingBottom: insets.bottom + tokens.spacing.lg }}
        >
          <Text role="heading" variant="title">
            {t('auth.phone.title')}
          </Text>
          <Text tone="muted" className="mt-2">
            {t('auth.phone.message')}
          </Text>
          <PhoneField
            label={t('auth.phone.label')}
            placeholder={t('auth.phone.label')}
            isLabelHidden
            autoComplete="tel"
            countryCode={countryCode}
            onCountryChange={(selectedCode) => {
              reset();
              setCountryCode(selectedCode);
            }}
            value={phoneText}
            onChangeText={(text) => {
              reset();
              setPhoneText(text);
            }}
            onSubmitEditing={sendCode}
            error={error && getErrorMessage(error)}
            className="mt-5"
          />
          <Button
            label={error && isTransientError(error) ? t('common.retry') : t('auth.phone.submit')}
            isLoading={isPending}
            onPress={sendCode}
            className="my-4"
          />
          <ConsentText />
        </View>
      </KeyboardAwareScrollView>
      <View className="absolute inset-x-0 top-0 bg-brand" style={{ height: insets.top }} />
    </SurfaceProvider>
  );
}
