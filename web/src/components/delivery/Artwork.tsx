import type { VehicleClass } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

type StateName =
  | 'delivered'
  | 'empty-wallet'
  | 'error'
  | 'no-driver'
  | 'no-orders'
  | 'off-duty'
  | 'offline'
  | 'review-pending'
  | 'searching-driver'
  | 'suspended';

/** A file in packages/client/assets/artwork. */
export type ArtworkName =
  | 'app-icon'
  | 'logo-bird'
  | 'logo-mark'
  | 'role-customer'
  | 'sign-in-hero'
  | `state-${StateName}`
  | `vehicle-${VehicleClass}`
  | `marker-${VehicleClass}`;

export function getArtworkUrl(name: ArtworkName): string {
  return new URL(`../../../../packages/client/assets/artwork/${name}.svg`, import.meta.url).href;
}

/** A decorative illustration. `className` gives its width. */
export function Artwork({ name, className }: { name: ArtworkName; className: string }): ReactElement {
  return <img src={getArtworkUrl(name)} alt="" draggable={false} className={clsx('shrink-0', className)} />;
}

export function Logo(): ReactElement {
  return (
    <span className="inline-flex items-center gap-2 text-title font-extrabold">
      <Artwork name="logo-mark" className="size-9" />
      Oriole
    </span>
  );
}
