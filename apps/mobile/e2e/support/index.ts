export { expect } from '@playwright/test';

export type { Account, Backend } from './backend';
export { test, type PreviewOptions } from './fixtures';
export { Preview } from './preview';
