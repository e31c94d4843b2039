import type { Demo } from './demo';

export async function addShopping(_demo: Demo): Promise<void> {}
