import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';

/**
 * The ids of visits by someone whom another of these visits lists better. Two visits are one person's
 * only if both bear the same name, with the same number or account. An anonymous one is never compared.
 */
export function repeatVisits(
  among: RawBuilder<boolean>,
  textableIds: string[],
): RawBuilder<string> {
  return sql`(
    select id from (
      select id, phone, buyer_id,
        row_number() over (partition by name, phone order by place) as nth_of_number,
        row_number() over (partition by name, buyer_id order by place) as nth_of_account
      from (
        select visits.id, visits.phone, buyer_id, lower(coalesce(guest_name, display_name)) as name,
          row_number() over (
            order by visits.id = ${anyOf(textableIds)} desc, visits.phone is null,
              checked_in_at desc, visits.id desc
          ) as place
        from visits left join users on users.id = buyer_id
        where not anonymous and ${among}
      ) named
    ) counted
    where case when phone is null then buyer_id is not null and nth_of_account > 1
      else nth_of_number > 1 end
  )`;
}
