import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Checkbox, IconBadge, Text } from '@/components';
import { useDriverContext } from '../DriverContext';

interface CashCardProps {
  label: string;
  amount: number;
  isCollected: boolean;
  onChange: (isCollected: boolean) => void;
}

export function CashCard({ label, amount, isCollected, onChange }: CashCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useDriverContext().formatters;
  return (
    <Card variant="selected" isPadded={false} className="px-4 pb-0.5 pt-3">
      <View className="flex-row items-center gap-3 border-b border-brand/50 pb-2.5">
        <View accessible className="flex-1">
          <Text variant="bodySmall" tone="secondary">
            {label}
          </Text>
          <Text isTabular variant="title">
            {formatAmount(amount)}
          </Text>
        </View>
        <IconBadge name="cash-outline" tone="brand" size={48} />
      </View>
      <Checkbox label={t('jobs.cash.confirm')} isChecked={isCollected} onChange={onChange} />
    </Card>
  );
}
