export { expect } from '@playwright/test';
export { listSeriousViolations } from './accessibility';
export { blockBasemap, blockMapLibrary, test } from './fixtures';
export { openWebApp } from './openWebApp';
