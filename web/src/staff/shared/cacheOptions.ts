import type { CacheOptions } from '@oriole/client/core';

/** Other people's orders must not stay in a staff member's browser storage. */
export const MEMORY_ONLY: CacheOptions = { isPersisted: false };
