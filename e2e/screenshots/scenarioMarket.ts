import { collectionPaths, LAUNCH_MARKETS } from '@oriole/domain';
import { getAdminContext, SAMPLE_MARKET, SAMPLE_PLACES } from '../../test/harness';
import type { ScenarioMarket } from './scenario';

const SINGAPORE_PLACES: ScenarioMarket['places'] = {
  pickup: { title: 'Tan Boon Liat Building', subtitle: '315 Outram Road', lat: 1.2846, lng: 103.834 },
  firstDropoff: { title: 'Plaza Singapura', subtitle: '68 Orchard Road', lat: 1.3005, lng: 103.8449 },
  secondDropoff: { title: 'Suntec Tower Two', subtitle: '9 Temasek Boulevard', lat: 1.2956, lng: 103.8585 },
};

/** Singapore when the stack has its geodata, and the sample market otherwise. */
export async function selectScenarioMarket(): Promise<ScenarioMarket> {
  const singapore = LAUNCH_MARKETS.find(({ id }) => id === 'singapore');
  const { exists } = await getAdminContext().firestore.doc(`${collectionPaths.markets}/singapore`).get();
  return singapore && exists
    ? { market: singapore, places: SINGAPORE_PLACES }
    : { market: SAMPLE_MARKET, places: SAMPLE_PLACES };
}
