import { APP_VERSION_HEADER } from '@open-house/contract/core/client';
import { refuse, SUSPENDED, UPDATE_REQUIRED } from '@open-house/contract/core/errors';
import type { FastifyRequest } from 'fastify';
import type { AccessRequest } from '../access/rule';

const versionOrder = new Intl.Collator('en', { numeric: true });

/** For every endpoint but the essential ones. A client that names no version is never too old. */
export function refuseIfLockedOut(
  { caller, operator: { minAppVersion } }: AccessRequest,
  { headers }: FastifyRequest,
): void {
  const version = headers[APP_VERSION_HEADER]?.toString();
  if (version && minAppVersion && versionOrder.compare(version, minAppVersion) < 0)
    refuse(UPDATE_REQUIRED);
  if (caller?.isSuspended) refuse(SUSPENDED);
}
