import type { Demo } from './demo';

export async function addClosing(_demo: Demo): Promise<void> {}
