import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { marketDefinitionSchema } from '@oriole/domain';
import { reportFailure } from './common/reportFailure';
import { buildLaunchMarkets, buildMarket } from './markets/buildLaunchMarkets';

/** `--definition <market.json>` also builds that market, from the source files in the definition's directory. */
async function buildMarkets(): Promise<void> {
  const { values } = parseArgs({ options: { definition: { type: 'string', multiple: true, default: [] } } });
  for (const definitionPath of values.definition) {
    if (existsSync(definitionPath)) {
      const { id } = marketDefinitionSchema.parse(JSON.parse(readFileSync(definitionPath, 'utf8')));
      await buildMarket(id, path.dirname(definitionPath));
    } else {
      console.log(`${definitionPath}: skipped, the file does not exist`);
    }
  }
  await buildLaunchMarkets();
}

buildMarkets().catch(reportFailure);
