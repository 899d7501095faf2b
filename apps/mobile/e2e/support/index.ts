export { expect } from '@playwright/test';

export type { Account, Backend } from './backend';
export { test } from './fixtures';
export { Preview, type PreviewOptions } from './preview';
