import type { Order } from '@oriole/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallableMutation } from '../core';
import { useErrorMessage } from '../formatting';

export const STAR_COUNTS = [1, 2, 3, 4, 5];

export interface RatingForm {
  /** The question, or the thanks once the order is rated. */
  title: string;
  /** The stored rating, or else the selection. 0 is neither. */
  stars: number;
  selectStars: (count: number) => void;
  comment: string;
  setComment: (comment: string) => void;
  isRated: boolean;
  /** True while a typed comment is unsent. */
  isDirty: boolean;
  submit: () => void;
  isSubmitting: boolean;
  /** True once this form has sent the rating. */
  isSubmitted: boolean;
  error: string | undefined;
}

/** A rating is final, so `selectStars` only selects and `submit` sends. */
export function useRatingForm(order: Order, driverName: string): RatingForm {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const rateOrder = useCallableMutation('rateOrder');
  const [selectedStars, selectStars] = useState(0);
  const [comment, setComment] = useState('');
  const isRated = order.ratingStars !== null || rateOrder.isSuccess;
  const stars = order.ratingStars ?? selectedStars;

  return {
    title: t(isRated ? 'orders.rating.thanks' : 'orders.rating.question', { name: driverName }),
    stars,
    selectStars,
    comment,
    setComment,
    isRated,
    isDirty: !isRated && comment.trim() !== '',
    submit: () => rateOrder.mutate({ orderId: order.id, stars, comment }),
    isSubmitting: rateOrder.isPending,
    isSubmitted: rateOrder.isSuccess,
    error: rateOrder.error ? getErrorMessage(rateOrder.error) : undefined,
  };
}
