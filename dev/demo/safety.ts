import type { Demo } from './demo';

export async function addSafety(_demo: Demo): Promise<void> {}
