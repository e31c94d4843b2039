// A participant's links are numbered, so that a reminder can hold the latest though only its hash is kept.
import type { Context } from '../../services';
import { derivedToken, derivedUrl } from '../private-links/issue-link';
import { CLOSING_LINK } from './access';

async function countLinks({ db }: Context, participantId: string): Promise<number> {
  const issued = await db
    .selectFrom('privateLinks')
    .select('id')
    .where('subjectId', '=', participantId)
    .execute();
  return issued.length;
}

export async function nextToken(context: Context, participantId: string): Promise<string> {
  const count = await countLinks(context, participantId);
  return derivedToken(context, CLOSING_LINK, `${participantId}:${count + 1}`);
}

export async function latestAddress(context: Context, participantId: string): Promise<string> {
  const count = await countLinks(context, participantId);
  return derivedUrl(context, CLOSING_LINK, `${participantId}:${count}`);
}
