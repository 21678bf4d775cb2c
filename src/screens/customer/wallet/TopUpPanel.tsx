import { useIsOnline } from '@oriole/client/core';
import { useErrorMessage, useFormatters } from '@oriole/client/formatting';
import { useTopUpForm, type AmountChoice } from '@oriole/client/wallet';
import type { Market, TopUpMethod, WalletTransaction } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AmountField,
  Button,
  Notice,
  OptionCard,
  Skeleton,
  Text,
  TextButton,
  Touchable,
  useIsTextLarge,
  type IconName,
} from '@/components';

const METHOD_ICONS: Record<TopUpMethod, IconName> = { card: 'card', bank_transfer: 'business-outline' };
const METHOD_WIDTH_CLASSES: Record<TopUpMethod, string> = { card: 'flex-[2]', bank_transfer: 'flex-[3]' };

interface TopUpPanelProps {
  market: Market;
  shortfall?: number;
  onCreated: (transaction: WalletTransaction) => void;
  onAmountFocus?: () => void;
}

interface AmountOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function AmountOption({ label, isSelected, onPress }: AmountOptionProps): ReactElement {
  const selectionClassName = isSelected ? 'border-2 border-brand bg-surface-selected' : 'border border-hairline';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx('min-h-button-compact flex-1 items-center justify-center rounded-pill px-1', selectionClassName)}
    >
      <Text variant="bodySmall" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

export function TopUpPanel({ market, shortfall, onCreated, onAmountFocus }: TopUpPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters(market);
  const getErrorMessage = useErrorMessage(market);
  const isTextLarge = useIsTextLarge();
  const isOnline = useIsOnline();
  const form = useTopUpForm(market, shortfall);
  const choices: AmountChoice[] = [...market.topUpPresets, 'custom'];

  return (
    <View className="gap-2">
      <View role="radiogroup" className="flex-row gap-2">
        {choices.map((choice) => (
          <AmountOption
            key={choice}
            label={choice === 'custom' ? t('wallet.otherAmount') : formatAmount(choice).replace(/\.00$/, '')}
            isSelected={choice === form.amountChoice}
            onPress={() => form.setAmountChoice(choice)}
          />
        ))}
      </View>
      {form.amountChoice === 'custom' && (
        <AmountField
          label={t('wallet.amount')}
          currencySymbol={market.currencySymbol}
          roundingUnit={market.roundingUnit}
          value={form.customAmountText}
          onChangeText={form.setCustomAmountText}
          error={form.amountError}
          autoFocus={form.customAmountText === ''}
          onFocus={onAmountFocus}
        />
      )}
      {form.methods.data && (
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {form.methods.data.map((method) => (
            <OptionCard
              className={isTextLarge ? 'w-full' : METHOD_WIDTH_CLASSES[method]}
              key={method}
              icon={METHOD_ICONS[method]}
              title={t(`wallet.methods.${method}`)}
              isSelected={method === form.method}
              onPress={() => form.setMethod(method)}
            />
          ))}
        </View>
      )}
      {!form.methods.data && !form.methods.error && <Skeleton className="h-button" />}
      {!form.methods.data && form.methods.error && (
        <Notice
          tone="neutral"
          message={getErrorMessage(form.methods.error)}
          accessory={<TextButton label={t('common.retry')} onPress={() => form.methods.refetch()} />}
        />
      )}
      {form.submitError && <Notice tone="error" message={getErrorMessage(form.submitError)} />}
      <Button
        label={form.amount ? t('wallet.topUpAmount', { amount: formatAmount(form.amount) }) : t('wallet.topUp')}
        isDisabled={!isOnline || !form.method}
        isLoading={form.isSubmitting}
        onPress={() => form.submit(onCreated)}
      />
    </View>
  );
}
