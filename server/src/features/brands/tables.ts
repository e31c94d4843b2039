import type { Brand } from '@open-house/contract/brands/brand';

declare module '../../db/database' {
  interface Tables {
    brands: Brand & { agentId: string | null; teamId: string | null };
  }
}
