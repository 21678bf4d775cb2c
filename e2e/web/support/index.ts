export { expect } from '@playwright/test';
export { listSeriousViolations } from './accessibility';
export { test } from './fixtures';
export { openWebApp } from './openWebApp';
