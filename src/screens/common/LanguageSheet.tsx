import { LANGUAGE_NAMES } from '@oriole/client/account';
import { useLanguage } from '@oriole/client/formatting';
import { LANGUAGES, type Language } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

interface LanguageSheetProps {
  isVisible: boolean;
  onChange: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet(props: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  return <OptionSheet title={t('profile.language')} options={OPTIONS} value={useLanguage()} {...props} />;
}
