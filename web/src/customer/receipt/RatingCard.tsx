import { useCallableMutation } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { TEXT_LIMITS, type Order } from '@oriole/domain';
import { clsx } from 'clsx';
import { star, starOutline } from 'ionicons/icons';
import { useState, type FormEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceGroup, HIDDEN_INPUT_CLASSES, Icon, NavigationGuard, TextArea } from '../../components';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** A rating is final, so a star only selects and the button sends. */
export function RatingCard({ order, driverName }: { order: Order; driverName: string }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const rateOrder = useCallableMutation('rateOrder');
  const [selectedStars, setSelectedStars] = useState(0);
  const [comment, setComment] = useState('');
  const isRated = order.ratingStars !== null;
  const stars = order.ratingStars ?? selectedStars;
  const title = t(isRated ? 'orders.rating.thanks' : 'orders.rating.question', { name: driverName });

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    rateOrder.mutate({ orderId: order.id, stars, comment });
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
              onChange={() => setSelectedStars(count)}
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
            value={comment}
            error={rateOrder.error && getErrorMessage(rateOrder.error)}
            onChange={({ target }) => setComment(target.value)}
          />
          <Button type="submit" variant="inverse" className="w-full" isLoading={rateOrder.isPending}>
            {t('orders.rating.submit')}
          </Button>
          <NavigationGuard isDirty={comment.trim() !== ''} />
        </>
      )}
    </form>
  );
}
