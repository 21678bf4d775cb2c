import { LANGUAGE_NAMES } from '@oriole/client/account';
import { useLanguage } from '@oriole/client/formatting';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { LanguageSheet } from '../LanguageSheet';

/** Changes the language before sign-in. A new account keeps it. */
export function LanguageButton(): ReactElement {
  const { t, i18n } = useTranslation();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        variant="muted"
        size="small"
        icon="globe-outline"
        label={languageName}
        accessibilityLabel={`${t('profile.language')}, ${languageName}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet
        isVisible={isSheetVisible}
        onChange={(language) => void i18n.changeLanguage(language)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
