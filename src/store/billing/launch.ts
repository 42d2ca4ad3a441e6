import type { AppThunk, StartListening } from '../types';

export function loadPurchaseRecords(): AppThunk {
  return async () => {};
}

export function registerBillingListeners(_startListening: StartListening): void {}
