import { createMarketCatalog, LAUNCH_MARKETS } from '@oriole/domain';
import { createMarketDatasets } from '@oriole/geo';
import { publishMarket } from '../functions/src/core/publishMarket';
import { MARKETS_DIRECTORY } from './markets/marketPaths';
import { runOperatorCommand } from './operator/runOperatorCommand';

const USAGE = `Usage: npm run market:publish -- <${LAUNCH_MARKETS.map(({ id }) => id).join('|')}> --project <project id>`;

runOperatorCommand(USAGE, async (context, [marketId, ...extraArgs]) => {
  const definition = LAUNCH_MARKETS.find(({ id }) => id === marketId);
  if (!definition || extraArgs.length > 0) {
    return null;
  }
  const { bounds } = createMarketDatasets(MARKETS_DIRECTORY).getDataset(definition.id);
  await publishMarket(context, createMarketCatalog(definition, bounds));
  return `${definition.name.en} is published.`;
});
