import {
  describePay,
  describeTerm,
  type AgreementTerms,
} from '@open-house/contract/buyer-agreements/agreement';
import {
  MAX_AGREEMENTS,
  TOO_MANY_AGREEMENTS,
} from '@open-house/contract/buyer-agreements/endpoints';
import { refuse } from '@open-house/contract/core/errors';
import { dotted, valuesOf } from '@open-house/contract/core/words';
import { sql, type RawBuilder } from 'kysely';
import { findCreated } from '../../db/find-created';
import { requirePdf } from '../../files/require-pdf';
import { removeUnusedFiles } from '../../files/store/prune-files';
import type { Upload } from '../../http/read-upload';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { ClientGrant } from '../buyers/access';
import { newestMembershipOf } from '../households/members';
import { notify } from '../notifications/notify';
import type { AgreementGrant } from './access';
import { findAgreements, isBetween, type Agreement } from './read-agreements';
import { nextReminder } from './reminders';

const announceChange = (context: Context, { agentId, coveredIds }: Agreement): Promise<void> =>
  announce(context, 'agreements', [agentId, ...coveredIds]);

/** The buyer hears of every change to what they are said to have signed. */
async function tellBuyer(context: Context, agreement: Agreement, verb: string): Promise<void> {
  await notify(context, agreement.coveredIds, {
    type: 'agreement_changed',
    title: `${agreement.agentName} ${verb} your buyer agreement`,
    body: dotted(describeTerm(agreement), describePay(agreement)),
    route: '/agreements',
    data: {},
    aboutUserId: agreement.agentId,
  });
  await announceChange(context, agreement);
}

export function saveAgreement(
  request: Context & ClientGrant,
  id: string,
  terms: AgreementTerms,
): Promise<void> {
  return atomically(request, async (context) => {
    const { db, now, caller, client } = context;
    const parties = { agentId: caller.id, buyerId: client.id };
    const earlier = await findCreated(context, 'buyerAgreements', id, parties);
    if (earlier && valuesOf(terms).every((term) => earlier[term] === terms[term])) return;
    const changes = { ...terms, remindAt: nextReminder(terms.endsOn, now) };
    await db
      .insertInto('buyerAgreements')
      .values({ id, ...parties, ...changes, sharedUpTo: newestMembershipOf(client.id) })
      .onConflict((same) => same.column('id').doUpdateSet(changes))
      .execute();
    const all = await findAgreements(context, isBetween(caller.id, client.id));
    if (all.length > MAX_AGREEMENTS) refuse(TOO_MANY_AGREEMENTS);
    const saved = all.find((agreement) => agreement.id === id);
    if (saved) await tellBuyer(context, saved, earlier ? 'changed the record of' : 'recorded');
  });
}

export async function attachPdf(request: Context & AgreementGrant, file: Upload): Promise<void> {
  const { agreement } = request;
  await requirePdf(request, file);
  await atomically(request, async (context) => {
    await context.db
      .updateTable('buyerAgreements')
      .set({ fileId: file.fileId, fileName: file.name })
      .where('id', '=', agreement.id)
      .execute();
    if (!agreement.fileId) return announceChange(context, agreement);
    await removeUnusedFiles(context, [agreement.fileId]);
    await tellBuyer(context, agreement, 'replaced the PDF of');
  });
}

export async function eraseAgreements(context: Context, where: RawBuilder<boolean>): Promise<void> {
  const erased = await context.db
    .deleteFrom('buyerAgreements')
    .where(where)
    .returning('fileId')
    .execute();
  const fileIds = erased.flatMap(({ fileId }) => fileId ?? []);
  if (fileIds.length > 0) await removeUnusedFiles(context, fileIds);
}

export function removeAgreement(request: Context & AgreementGrant): Promise<void> {
  return atomically(request, async (context) => {
    await eraseAgreements(context, sql`id = ${context.agreement.id}`);
    await tellBuyer(context, context.agreement, 'removed the record of');
  });
}
