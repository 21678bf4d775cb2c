import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../foundation/Text';

/** Hidden from screen readers, because the input carries the same text as its accessible name. */
export function FieldLabel({ label, isOptional = false }: { label: string; isOptional?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text aria-hidden variant="bodySmall" weight="semibold" className="px-1">
      {label}
      {isOptional && (
        <Text variant="bodySmall" weight="regular" tone="muted">
          {t('common.optionalSuffix')}
        </Text>
      )}
    </Text>
  );
}
