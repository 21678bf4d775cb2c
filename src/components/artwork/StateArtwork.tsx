import Parcels from '@oriole/client/assets/artwork/role-customer.svg';
import CameraPermission from '@oriole/client/assets/artwork/state-camera-permission.svg';
import Delivered from '@oriole/client/assets/artwork/state-delivered.svg';
import EmptyWallet from '@oriole/client/assets/artwork/state-empty-wallet.svg';
import Failure from '@oriole/client/assets/artwork/state-error.svg';
import LocationPermission from '@oriole/client/assets/artwork/state-location-permission.svg';
import NoDriver from '@oriole/client/assets/artwork/state-no-driver.svg';
import NoOrders from '@oriole/client/assets/artwork/state-no-orders.svg';
import OffDuty from '@oriole/client/assets/artwork/state-off-duty.svg';
import Offline from '@oriole/client/assets/artwork/state-offline.svg';
import ReviewPending from '@oriole/client/assets/artwork/state-review-pending.svg';
import SearchingDriver from '@oriole/client/assets/artwork/state-searching-driver.svg';
import Suspended from '@oriole/client/assets/artwork/state-suspended.svg';
import { tokens } from '@oriole/client/design';
import type { ReactElement } from 'react';

const STATE_ARTWORK = {
  cameraPermission: CameraPermission,
  delivered: Delivered,
  emptyWallet: EmptyWallet,
  error: Failure,
  locationPermission: LocationPermission,
  noDriver: NoDriver,
  noOrders: NoOrders,
  offDuty: OffDuty,
  offline: Offline,
  parcels: Parcels,
  reviewPending: ReviewPending,
  searchingDriver: SearchingDriver,
  suspended: Suspended,
};

const ASPECT_RATIO = 240 / 200;

export type StateArtworkName = keyof typeof STATE_ARTWORK;

export function StateArtwork({
  name,
  width = tokens.artwork.state.width,
}: {
  name: StateArtworkName;
  width?: number;
}): ReactElement {
  const Artwork = STATE_ARTWORK[name];
  return <Artwork aria-hidden width={width} height={width / ASPECT_RATIO} />;
}
