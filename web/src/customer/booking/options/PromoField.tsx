import { usePromoForm, type BookingPlan } from '@oriole/client/booking';
import { checkmarkCircle, pricetagOutline } from 'ionicons/icons';
import { useEffect, useRef, type FormEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, TextField } from '../../../components';

export function PromoField({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const form = usePromoForm(plan);
  const formRef = useRef<HTMLFormElement>(null);
  const outcome = form.error ?? form.summary;

  // The field is the last in the panel, so the line that appears under it can lie behind the footer.
  useEffect(() => {
    if (outcome && formRef.current?.contains(document.activeElement)) {
      formRef.current.scrollIntoView({ block: 'nearest' });
    }
  }, [outcome]);

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    if (!form.isApplied) {
      form.apply();
    }
  }

  return (
    <form ref={formRef} onSubmit={handleSubmit} className="min-w-0 scroll-mb-4">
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
