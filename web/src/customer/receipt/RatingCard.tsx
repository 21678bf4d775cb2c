import { STAR_COUNTS, useRatingForm } from '@oriole/client/orders';
import { TEXT_LIMITS, type Order } from '@oriole/domain';
import { clsx } from 'clsx';
import { star, starOutline } from 'ionicons/icons';
import type { FormEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceGroup, HIDDEN_INPUT_CLASSES, Icon, NavigationGuard, TextArea } from '../../components';

export function RatingCard({ order, driverName }: { order: Order; driverName: string }): ReactElement {
  const { t } = useTranslation();
  const form = useRatingForm(order, driverName);
  const { title, stars, isRated } = form;

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    form.submit();
  }

  return (
    <form onSubmit={handleSubmit} className="space-y-3 rounded-card border border-banner bg-surface-selected p-5">
      <p role="status" className="break-words text-center text-body font-semibold">
        {title}
      </p>
      <ChoiceGroup label={title} className="flex justify-center">
        {STAR_COUNTS.map((count) => (
          <label key={count} className="focus-ring-within relative grid size-12 place-items-center rounded-pill">
            <input
              type="radio"
              name="stars"
              aria-label={t('orders.rating.stars', { count })}
              className={HIDDEN_INPUT_CLASSES}
              checked={count === stars}
              disabled={isRated}
              onChange={() => form.selectStars(count)}
            />
            <Icon icon={star} size="xl" className={count <= stars ? 'text-brand' : 'text-background'} />
            <Icon
              icon={starOutline}
              size="xl"
              className={clsx('absolute', count <= stars ? 'text-star-outline' : 'text-control-border')}
            />
          </label>
        ))}
      </ChoiceGroup>
      {!isRated && stars > 0 && (
        <>
          <TextArea
            label={t('orders.rating.comment')}
            isOptional
            maxLength={TEXT_LIMITS.note}
            value={form.comment}
            error={form.error}
            onChange={({ target }) => form.setComment(target.value)}
          />
          <Button type="submit" variant="inverse" className="w-full" isLoading={form.isSubmitting}>
            {t('orders.rating.submit')}
          </Button>
          <NavigationGuard isDirty={form.isDirty} />
        </>
      )}
    </form>
  );
}
