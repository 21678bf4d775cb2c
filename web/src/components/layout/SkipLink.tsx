import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Give this id, and `tabIndex={-1}`, to the page's `main` element. */
export const MAIN_CONTENT_ID = 'content';

/** The first tab stop of a page. It is off screen until it has the focus. */
export function SkipLink(): ReactElement {
  const { t } = useTranslation('web');
  return (
    <button
      type="button"
      className="fixed left-4 top-3 z-30 -translate-y-20 rounded-pill bg-foreground px-5 py-2.5 font-semibold text-inverse focus:translate-y-0"
      onClick={() => document.getElementById(MAIN_CONTENT_ID)?.focus()}
    >
      {t('navigation.skipToContent')}
    </button>
  );
}
