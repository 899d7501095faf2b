export { expect } from '@playwright/test';

export type { Account, AccountOptions, Backend } from './backend';
export { test, type PreviewOptions } from './fixtures';
export { Preview } from './preview';
