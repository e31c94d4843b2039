import type { Demo } from './demo';

export async function addDesk(_demo: Demo): Promise<void> {}
