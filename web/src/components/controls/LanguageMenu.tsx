import { LANGUAGE_NAMES } from '@oriole/client/account';
import { LANGUAGES, resolveLanguage, type Language } from '@oriole/domain';
import { chevronDown, globeOutline } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Menu, MenuAction } from './Menu';

export function LanguageActions({ onSelect }: { onSelect: (language: Language) => void }): ReactNode {
  const currentLanguage = resolveLanguage(useTranslation().i18n.language);
  return LANGUAGES.map((language) => (
    <MenuAction
      key={language}
      icon={globeOutline}
      isSelected={language === currentLanguage}
      onSelect={() => onSelect(language)}
    >
      <span lang={language}>{LANGUAGE_NAMES[language]}</span>
    </MenuAction>
  ));
}

/** For a visitor without an account. A signed-in user's language is saved in the profile instead. */
export function LanguageMenu(): ReactElement {
  const { i18n } = useTranslation();
  return (
    <Menu
      triggerClassName="min-h-chip px-3 hover:bg-surface-muted dark:hover:bg-dark-secondary"
      trigger={
        <>
          <Icon icon={globeOutline} />
          {LANGUAGE_NAMES[resolveLanguage(i18n.language)]}
          <Icon icon={chevronDown} size="sm" />
        </>
      }
    >
      <LanguageActions onSelect={(language) => void i18n.changeLanguage(language)} />
    </Menu>
  );
}
