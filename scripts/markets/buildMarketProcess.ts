// The entry point of the processes that buildLaunchMarkets starts.
import { buildMarket } from './buildLaunchMarkets';

const [marketId, sourceDirectory] = process.argv.slice(2);

buildMarket(marketId!, sourceDirectory!).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
