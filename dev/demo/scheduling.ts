import type { Demo } from './demo';

export async function addScheduling(_demo: Demo): Promise<void> {}
