import { usePromoForm, type BookingPlan } from '@oriole/client/booking';
import { checkmarkCircle, pricetagOutline } from 'ionicons/icons';
import type { FormEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, TextField } from '../../../components';

export function PromoField({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const form = usePromoForm(plan);

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    if (!form.isApplied) {
      form.apply();
    }
  }

  return (
    <form onSubmit={handleSubmit} className="min-w-0">
      <TextField
        label={t('booking.promo.title')}
        isLabelHidden
        placeholder={t('booking.promo.title')}
        autoComplete="off"
        spellCheck={false}
        value={form.text}
        readOnly={form.isApplied}
        error={form.error}
        hint={form.summary ?? undefined}
        onChange={({ target }) => form.setText(target.value)}
        leading={
          <Icon
            icon={form.summary ? checkmarkCircle : pricetagOutline}
            size="sm"
            className={form.summary ? 'text-success' : undefined}
          />
        }
        trailing={
          <Button
            variant="ghost"
            size="small"
            className="-mr-3 !px-3"
            isLoading={form.isPending}
            onClick={form.isApplied ? form.remove : form.apply}
          >
            {t(form.isApplied ? 'common.remove' : 'booking.promo.apply')}
          </Button>
        }
      />
    </form>
  );
}
