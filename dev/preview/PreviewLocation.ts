import type { Client } from '@oriole/client/core';
import { collectionPaths, type Coordinate, type Market, type User } from '@oriole/domain';
import { doc, getDoc } from 'firebase/firestore';
import { FakeLocation } from '../fakes/FakeLocation';

/** Stands at the centre of the user's city, unless `position` is set. */
export class PreviewLocation extends FakeLocation {
  constructor(private readonly client: Client) {
    super();
  }

  override async getCurrentPosition(): Promise<Coordinate | null> {
    const { auth, firestore } = this.client;
    if (this.position || this.permission !== 'granted' || !auth.currentUser) {
      return super.getCurrentPosition();
    }
    const user = (await getDoc(doc(firestore, collectionPaths.users, auth.currentUser.uid))).data() as User;
    const market = (await getDoc(doc(firestore, collectionPaths.markets, user.marketId))).data() as Market;
    return market.center;
  }
}
