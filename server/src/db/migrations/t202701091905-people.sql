-- Text without case, accents or punctuation, for searching.
create function fold_text(words text) returns text language sql immutable
return btrim(regexp_replace(regexp_replace(regexp_replace(
  lower(normalize(words, nfkd)), '[\u0300-\u036f''’]', '', 'g'),
  '[[:punct:][:space:]]+', ' ', 'g'),
  '(?<=\d) (?=\d)', '', 'g'));

-- These two may now end in an extension, like ;ext=201.
alter table visits alter outside_agent_phone type text;
alter table buyer_profiles alter outside_agent_phone type text;

-- An address is a phone number or an email address.
alter table text_opt_outs rename to opt_outs;
alter table opt_outs rename phone_hash to address_hash;
alter table text_consents rename to consents;
alter table consents rename phone to address;
alter table consents alter address type text, add is_proved boolean not null default false;
create index on visits (email) where email is not null;

-- For a visitor who signs in again by name, with an agent.
create index on visits (lower(guest_name)) where guest_name is not null;
create index on users (lower(display_name));

alter table contacts
  drop constraint one_contact_per_number,
  drop constraint contacts_source_check,
  add extension text,
  add other_phones text[] not null default '{}',
  add other_emails text[] not null default '{}',
  add next_step text,
  add next_step_on date,
  add has_agent boolean not null default false,
  -- The agent has put work into it, so it outlasts a removed entry or an ended link.
  add is_edited boolean not null default false,
  add account_id uuid references users on delete set null,
  add client_id uuid references users on delete set null,
  add constraint next_step_has_a_day check ((next_step is null) = (next_step_on is null));
create index on contacts (agent_id, phone) where phone is not null;
create index on contacts (agent_id, next_step_on, id) where next_step_on is not null;
create index on contacts (account_id) where account_id is not null;
create index on contacts (client_id) where client_id is not null;

-- Only a named visit is ever here.
create table contact_visits (
  visit_id uuid primary key references visits on delete cascade,
  contact_id uuid not null references contacts on delete cascade,
  -- The numbers and emails that the contact has from this visit, and loses with it.
  brought text[] not null default '{}'
);
create index on contact_visits (contact_id);

insert into contact_visits (visit_id, contact_id)
select visit_id, id from contacts where visit_id is not null
on conflict do nothing;

insert into contact_visits (visit_id, contact_id)
select visits.id, contacts.id
from leads
join visits on visits.id = leads.visit_id
left join users buyer on buyer.id = visits.buyer_id
join contacts on contacts.agent_id = leads.agent_id and contacts.phone = visits.phone
where fold_text(contacts.name) = fold_text(coalesce(guest_name, display_name))
on conflict do nothing;

update contacts set is_edited = true
from visits
join listings on listings.id = visits.listing_id
left join users buyer on buyer.id = visits.buyer_id
where visits.id = contacts.visit_id
  and (contacts.name, contacts.phone, contacts.email, contacts.notes, contacts.tags) is distinct from
    (coalesce(guest_name, display_name), visits.phone, null, 'Visited ' || listings.address, '{Visitor}');

alter table contacts drop visit_id;

insert into contacts (agent_id, account_id, client_id, name, tags, notes, source, sort_name, search_text, created_at)
select agent_id, users.id, users.id, display_name, '{Client}', '', 'client',
  fold_text(display_name), fold_text(display_name) || E'\nclient', now()
from buyer_profiles join users on users.id = user_id
where agent_id is not null;

-- What a timeline shows that no other table remembers.
create table contact_entries (
  id uuid primary key default gen_random_uuid(),
  contact_id uuid not null references contacts on delete cascade,
  kind text not null,
  title text not null,
  lines text[] not null,
  at timestamptz not null
);
create index on contact_entries (contact_id, at);

create table contacts_kept_apart (
  contact_id uuid references contacts on delete cascade,
  other_id uuid references contacts on delete cascade,
  primary key (contact_id, other_id)
);
create index on contacts_kept_apart (other_id);
