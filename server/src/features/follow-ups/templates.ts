import type { Input } from '@open-house/contract/core/endpoint';
import { refuse } from '@open-house/contract/core/errors';
import type { followUpsApi, SavedTemplate } from '@open-house/contract/follow-ups/endpoints';
import {
  EMAIL_UNAVAILABLE,
  FOLLOW_UP_KINDS,
  STANDARD_TEMPLATES,
} from '@open-house/contract/follow-ups/follow-up';
import { sql } from 'kysely';
import { announce } from '../../live/announce';
import { canSend } from '../../senders/send-message';
import { atomically, type Context } from '../../services';
import { cancelWaiting } from '../deliveries/queue';
import type { VisitorLead } from '../leads/visitor-leads';
import type { TemplateRow } from './tables';

export const TURNED_OFF = 'You turned this email off.';

export async function readTemplates({ db }: Context, agentId: string): Promise<SavedTemplate[]> {
  const saved = await db
    .selectFrom('followUpTemplates')
    .selectAll()
    .where('agentId', '=', agentId)
    .execute();
  const [anyAddress = null] = saved.flatMap(({ postalAddress }) => postalAddress ?? []);
  return FOLLOW_UP_KINDS.map((kind) => {
    const own = saved.find((template) => template.kind === kind);
    const postalAddress = own?.postalAddress ?? anyAddress;
    return {
      ...STANDARD_TEMPLATES[kind],
      ...own,
      kind,
      postalAddress,
      isOn: Boolean(own?.onSince),
    };
  });
}

/** Those that have been on since before the visit. */
export function templatesFor({ db }: Context, visit: VisitorLead): Promise<TemplateRow[]> {
  return db
    .selectFrom('followUpTemplates')
    .selectAll()
    .where('agentId', '=', visit.agentId)
    .where('onSince', '<=', visit.checkedInAt)
    .execute();
}

export function saveTemplate(
  request: Context,
  agentId: string,
  { kind, isOn, subject, body, days, postalAddress }: Input<typeof followUpsApi.save>,
): Promise<void> {
  if (isOn && !canSend(request, 'email')) refuse(EMAIL_UNAVAILABLE);
  return atomically(request, async (context) => {
    const { db, now } = context;
    const wording = { subject, body, days, postalAddress: postalAddress ?? undefined };
    await db
      .insertInto('followUpTemplates')
      .values({ agentId, kind, ...wording, onSince: isOn ? now : null })
      .onConflict((conflict) =>
        conflict.columns(['agentId', 'kind']).doUpdateSet({
          ...wording,
          onSince: isOn ? sql`coalesce(follow_up_templates.on_since, ${now})` : null,
        }),
      )
      .execute();
    // An agent has one postal address, whichever email it was typed for.
    if (postalAddress)
      await db
        .updateTable('followUpTemplates')
        .set({ postalAddress })
        .where('agentId', '=', agentId)
        .execute();
    if (!isOn) await cancelWaiting(context, { agentId, kind }, TURNED_OFF);
    await announce(context, 'follow-ups', [agentId]);
  });
}

/** An address that no code has proved could be a stranger's. */
export async function replyAddressOf({ db }: Context, agentId: string): Promise<string | null> {
  const proved = db
    .selectFrom('users')
    .select('email')
    .where('id', '=', agentId)
    .where('emailProvedAt', 'is not', null);
  return (await proved.executeTakeFirst())?.email ?? null;
}
