import { createInterface } from 'node:readline';
import { createMarketDatasets } from '@oriole/geo';
import { reportFailure } from './common/reportFailure';
import { answerRequest } from './markets/answerRequest';
import { MARKETS_DIRECTORY } from './markets/marketPaths';

async function queryMarket(marketId: string | undefined): Promise<void> {
  if (!marketId) {
    throw new Error('Usage: npm run -s market:query -- <market id>, with one JSON request per line of input');
  }
  const dataset = createMarketDatasets(MARKETS_DIRECTORY).getDataset(marketId);
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim()) {
      console.log(JSON.stringify(answerRequest(dataset, line.trim())));
    }
  }
}

queryMarket(process.argv[2]).catch(reportFailure);
