// The entry point of the processes that buildLaunchMarkets starts.
import { reportFailure } from '../common/reportFailure';
import { buildMarket } from './buildLaunchMarkets';

const [marketId, sourceDirectory] = process.argv.slice(2);

buildMarket(marketId!, sourceDirectory!).catch(reportFailure);
