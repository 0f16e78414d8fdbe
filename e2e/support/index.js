export { expect } from '@playwright/test';
export * from './account.js';
export * from './actions.js';
export * from './captureState.js';
export * from './device.js';
export * from './fixtures.js';
