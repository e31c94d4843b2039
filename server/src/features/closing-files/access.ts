import { actsForSide, sideOf } from '@open-house/contract/closings/roles';
import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { param, type AccessRequest } from '../../access/rule';
import type { Context } from '../../services';
import { closingParty, type ClosingGrant } from '../closings/access';
import { filesSeenBy } from './files';
import type { ClosingFileRow } from './tables';

export const visibleFiles = (context: Context & ClosingGrant): Promise<ClosingFileRow[]> =>
  filesSeenBy(context, context.closing.id, [sideOf(context.rights.yourRole)]);

export async function loadFile(
  context: Context & ClosingGrant,
  id: string,
): Promise<ClosingFileRow> {
  return (await visibleFiles(context)).find((file) => file.id === id) ?? refuse(NOT_FOUND);
}

export const mayChange = ({ caller, rights }: ClosingGrant, file: ClosingFileRow): boolean =>
  file.side === sideOf(rights.yourRole) && (actsForSide(rights) || file.uploaderId === caller.id);

/** Whoever attached it, and their side's agents. */
export async function fileKeeper(
  request: AccessRequest,
): Promise<ClosingGrant & { closingFile: ClosingFileRow }> {
  const grant = await closingParty(request);
  const closingFile = await loadFile({ ...request, ...grant }, param(request, 'closingFileId'));
  return mayChange(grant, closingFile) ? { ...grant, closingFile } : refuse(NOT_ALLOWED);
}
