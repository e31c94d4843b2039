import type { Demo } from './demo';

export async function addReports(_demo: Demo): Promise<void> {}
