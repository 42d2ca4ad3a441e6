import type { StartListening } from '../types';

export function registerCorrectionListeners(_startListening: StartListening): void {}
