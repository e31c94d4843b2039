create table private_links (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  purpose text not null,
  -- What it opens, such as a listing or a showing.
  subject_id uuid not null,
  issued_at timestamptz not null,
  expires_at timestamptz,
  revoked_at timestamptz,
  -- The rest is set only when an agent issued it.
  issuer_id uuid references users on delete set null,
  listing_id uuid references listings on delete cascade,
  -- The link works while its issuer has this right to the listing.
  issuer_right text check (issuer_right is null or listing_id is not null),
  title text,
  recipient text
);
create index on private_links (subject_id);
create index on private_links (issuer_id, issued_at, id) where issuer_id is not null;
create index on private_links (listing_id) where listing_id is not null;

alter table guest_links add id uuid not null default gen_random_uuid();

insert into private_links (token_hash, purpose, subject_id, issued_at)
select token_hash, 'guest-visit', id, checked_in_at from guest_links;

alter table guest_links drop token_hash, add primary key (id), alter id drop default;
