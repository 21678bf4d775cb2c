import { useErrorMessage, useFormatters } from '@oriole/client/formatting';
import type { TopUpForm } from '@oriole/client/wallet';
import type { Market } from '@oriole/domain';
import { businessOutline, card } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Button,
  ChoiceChip,
  ChoiceGroup,
  Notice,
  OptionCard,
  RetryNotice,
  Skeleton,
} from '../../components';

const METHOD_ICONS = { card, bank_transfer: businessOutline };

function MethodChoices({ form }: { form: TopUpForm }): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const getErrorMessage = useErrorMessage();
  const { data: methods, error, refetch } = form.methods;

  if (methods) {
    return (
      <ChoiceGroup label={t('web:booking.paymentMethod')} className="grid auto-cols-fr gap-2 sm:grid-flow-col">
        {methods.map((method) => (
          <OptionCard
            key={method}
            name="method"
            icon={METHOD_ICONS[method]}
            title={t(`wallet.methods.${method}`)}
            checked={method === form.method}
            onChange={() => form.setMethod(method)}
          />
        ))}
      </ChoiceGroup>
    );
  }
  return error ? <RetryNotice message={getErrorMessage(error)} onRetry={refetch} /> : <Skeleton className="h-12" />;
}

/** The amount, the method and the submit button. The caller supplies the form element. */
export function TopUpFields({ market, form }: { market: Market; form: TopUpForm }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters(market);
  const getErrorMessage = useErrorMessage(market);

  return (
    <div className="space-y-3">
      <ChoiceGroup label={t('wallet.amount')} className="flex flex-wrap gap-2">
        {[...market.topUpPresets, 'custom' as const].map((choice) => (
          <ChoiceChip
            key={choice}
            name="amount"
            className="min-h-button-compact flex-1 !px-2"
            checked={choice === form.amountChoice}
            onChange={() => form.setAmountChoice(choice)}
          >
            {choice === 'custom' ? t('wallet.otherAmount') : formatAmount(choice)}
          </ChoiceChip>
        ))}
      </ChoiceGroup>
      {form.amountChoice === 'custom' && (
        <AmountField
          label={t('wallet.amount')}
          market={market}
          value={form.customAmountText}
          error={form.amountError}
          onChange={({ target }) => form.setCustomAmountText(target.value)}
        />
      )}
      <MethodChoices form={form} />
      {form.submitError && <Notice tone="error">{getErrorMessage(form.submitError)}</Notice>}
      <Button type="submit" size="large" className="w-full" isLoading={form.isSubmitting} disabled={!form.method}>
        {form.amount ? t('wallet.topUpAmount', { amount: formatAmount(form.amount) }) : t('wallet.topUp')}
      </Button>
    </div>
  );
}
