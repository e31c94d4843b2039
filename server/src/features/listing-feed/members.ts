import { email } from '@open-house/contract/core/fields';
import { parsePhoneWithExtension } from '@open-house/contract/core/phone';
import { anyOf } from '../../db/any-of';
import { saveRows } from '../../db/save-rows';
import type { Context } from '../../services';
import { FOR_GOOD, textOf, type Resource } from './resource';
import type { Member } from './tables';

export const toMemberId = (value: unknown): string => textOf(value).toUpperCase();

export function firstPhone(...values: unknown[]): string {
  for (const typed of values.map(textOf)) {
    const phone = typed && parsePhoneWithExtension(typed);
    if (phone) return phone;
  }
  return '';
}

export function toEmail(value: unknown): string | null {
  const address = textOf(value).toLowerCase();
  return address && email.isValidSync(address) ? address : null;
}

export const members: Resource = {
  name: 'Member',
  keyField: 'MemberKey',
  async save(context, records) {
    const current = records.flatMap(({ key, fields }) =>
      fields && fields.MlgCanView !== false
        ? {
            key,
            memberId: toMemberId(fields.MemberMlsId),
            name: textOf(fields.MemberFullName),
            phone: firstPhone(
              fields.MemberPreferredPhone,
              fields.MemberDirectPhone,
              fields.MemberOfficePhone,
            ),
            email: toEmail(fields.MemberEmail),
          }
        : [],
    );
    await context.db
      .deleteFrom('feedMembers')
      .where('key', '=', anyOf(records.map(({ key }) => key)))
      .execute();
    await saveRows(context, 'feedMembers', current, { key: 'key', changing: ['memberId'] });
    return new Map(current.map(({ key }) => [key, FOR_GOOD]));
  },
};

export async function findMembers({ db }: Context, keys: string[]): Promise<Map<string, Member>> {
  const found = await db
    .selectFrom('feedMembers')
    .selectAll()
    .where('key', '=', anyOf(keys))
    .execute();
  return new Map(found.map((member) => [member.key, member]));
}
