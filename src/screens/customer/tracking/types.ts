import type { Job, Market } from '@oriole/domain';

export interface JobViewProps {
  job: Job;
  market: Market;
}
