import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components';

/** The reason that staff wrote for a decision. */
export function ReviewReasonCard({ reason }: { reason: string | null }): ReactElement | null {
  const { t } = useTranslation();
  return reason ? (
    <Card variant="tinted" className="my-1.5 gap-1 self-stretch">
      <Text variant="bodySmall" weight="semibold" tone="accent">
        {t('onboarding.reviewReason')}
      </Text>
      <Text>{reason}</Text>
    </Card>
  ) : null;
}
