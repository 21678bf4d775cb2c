import { PHONE_COUNTRIES } from '@oriole/client/account';
import { useLanguage } from '@oriole/client/formatting';
import type { CountryCode } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../overlays/OptionSheet';

interface CountrySheetProps {
  isVisible: boolean;
  value: CountryCode;
  onChange: (countryCode: CountryCode) => void;
  onClose: () => void;
}

export function CountrySheet(props: CountrySheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = PHONE_COUNTRIES.map(({ countryCode, callingCode, name }) => ({
    value: countryCode,
    label: name[language],
    subtitle: `+${callingCode}`,
  }));
  return <OptionSheet title={t('common.countryCode')} options={options} {...props} />;
}
