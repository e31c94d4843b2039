import type { Brand } from '@open-house/contract/brands/brand';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { MINUTE } from '@open-house/contract/core/time';
import { param, type AccessRequest } from '../../access/rule';
import { limitGuesses, type RateLimit } from '../../access/rate-limit';
import { findAgentByCode, type FoundAgent } from '../agents/find-agent';

const CARD_GUESSES: RateLimit = { name: 'ecard-code', tries: 300, per: 15 * MINUTE };

/** It leaves out the email, which is what the agent signs in with. */
export interface Ecard extends Omit<FoundAgent, 'email'> {
  agentCode: string;
  url: string;
}

export type BrandedEcard = Ecard & Pick<Brand, 'color'>;

/** Anyone who has the code, while its agent is verified. */
export async function cardViewer(request: AccessRequest): Promise<{ card: Ecard }> {
  const agentCode = param(request, 'agentCode').toUpperCase();
  const agent = await limitGuesses(request, CARD_GUESSES, request.ip, () =>
    findAgentByCode(request, agentCode),
  );
  const url = request.publicUrl + links.ecard(agentCode);
  return { card: { ...(agent ?? refuse(NOT_FOUND)), agentCode, url } };
}
