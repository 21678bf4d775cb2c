import { z } from 'zod';
import { marketDefinitionSchema, type MarketDefinition } from './market';
import definitions from './markets.json';

export const LAUNCH_MARKETS: readonly MarketDefinition[] = z.array(marketDefinitionSchema).parse(definitions);
