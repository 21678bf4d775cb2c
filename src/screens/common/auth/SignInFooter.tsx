import { LANGUAGE_NAMES } from '@oriole/client/account';
import { useLanguage } from '@oriole/client/formatting';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, useOpenUrl } from '@/components';
import { useServices } from '@/services';
import { LanguageSheet } from '../LanguageSheet';

function InlineLink({ url, children }: { url: string; children?: ReactNode }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Text role="link" variant="caption" className="underline" onPress={() => openUrl(url)}>
      {children}
    </Text>
  );
}

export function SignInFooter(): ReactElement {
  const { t, i18n } = useTranslation();
  const { settings } = useServices();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View className="items-center">
      <Text variant="caption" tone="muted" className="text-center">
        <Trans
          t={t}
          i18nKey="auth.phone.consent"
          components={{
            terms: <InlineLink url={settings.termsUrl} />,
            privacy: <InlineLink url={settings.privacyUrl} />,
          }}
        />
      </Text>
      <Touchable
        aria-label={`${t('profile.language')}, ${languageName}`}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-touch-target flex-row items-center gap-2 px-4"
      >
        <Icon name="globe-outline" size={18} />
        <Text variant="bodySmall" weight="medium">
          {languageName}
        </Text>
        <Icon name="chevron-down" size={14} tone="muted" />
      </Touchable>
      <LanguageSheet
        isVisible={isSheetVisible}
        onChange={(language) => void i18n.changeLanguage(language)}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
