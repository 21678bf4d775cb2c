import type { VehicleClass } from '@oriole/domain';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import errorArtworkUrl from '../../../../packages/client/assets/artwork/state-error.svg?inline';
import offlineArtworkUrl from '../../../../packages/client/assets/artwork/state-offline.svg?inline';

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

/** These are shown when requests fail, so they are part of the script. */
const INLINE_URLS: Partial<Record<ArtworkName, string>> = {
  'state-error': errorArtworkUrl,
  'state-offline': offlineArtworkUrl,
};

export function getArtworkUrl(name: ArtworkName): string {
  return INLINE_URLS[name] ?? new URL(`../../../../packages/client/assets/artwork/${name}.svg`, import.meta.url).href;
}

/**
 * A decorative illustration. `className` gives its width.
 * When its file fails to load, a state shows the offline illustration and any other artwork leaves its space empty.
 */
export function Artwork({ name, className }: { name: ArtworkName; className: string }): ReactElement {
  const [failedName, setFailedName] = useState<ArtworkName | null>(null);
  const hasFailed = name === failedName;
  const isState = name.startsWith('state-');
  return (
    <img
      src={hasFailed && isState ? offlineArtworkUrl : getArtworkUrl(name)}
      alt=""
      draggable={false}
      className={clsx('shrink-0', hasFailed && !isState && 'invisible', className)}
      onError={() => setFailedName(name)}
    />
  );
}

export function Logo(): ReactElement {
  return (
    <span className="inline-flex items-center gap-2 text-title font-extrabold">
      <Artwork name="logo-mark" className="size-9" />
      Oriole
    </span>
  );
}
