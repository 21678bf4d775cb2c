import type { AddOnId, GoodsCategory } from '@oriole/domain';
import type { IconName } from '@/components';

export const ADD_ON_ICONS: Record<AddOnId, IconName> = {
  cod: 'cash-outline',
  moving: 'people-outline',
  help_buy: 'bag-handle-outline',
  pet: 'paw-outline',
  hourly: 'hourglass-outline',
};

export const CATEGORY_ICONS: Record<GoodsCategory, IconName> = {
  parcels: 'cube-outline',
  food: 'restaurant-outline',
  furniture: 'bed-outline',
  pets: 'paw-outline',
  bulky: 'resize-outline',
  construction: 'hammer-outline',
};
