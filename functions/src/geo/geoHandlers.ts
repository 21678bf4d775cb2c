import type { CallableOutput } from '@oriole/domain';
import type { CallableRequest, ServerContext } from '../core';

export async function searchAddresses(
  context: ServerContext,
  { input: { marketId, ...request } }: CallableRequest<'searchAddresses'>,
): Promise<CallableOutput<'searchAddresses'>> {
  return { results: context.marketDatasets.getDataset(marketId).searchAddresses(request) };
}

export async function reverseGeocode(
  context: ServerContext,
  { input }: CallableRequest<'reverseGeocode'>,
): Promise<CallableOutput<'reverseGeocode'>> {
  return context.marketDatasets.getDataset(input.marketId).reverseGeocode(input.point, input.language);
}

export async function planRoute(
  context: ServerContext,
  { input }: CallableRequest<'planRoute'>,
): Promise<CallableOutput<'planRoute'>> {
  return context.marketDatasets.getDataset(input.marketId).planRoute(input.points);
}

export async function optimiseStopOrder(
  context: ServerContext,
  { input }: CallableRequest<'optimiseStopOrder'>,
): Promise<CallableOutput<'optimiseStopOrder'>> {
  return context.marketDatasets.getDataset(input.marketId).optimiseStopOrder(input.points);
}
