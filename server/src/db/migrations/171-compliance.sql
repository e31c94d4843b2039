create table compliance_items (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings on delete cascade,
  -- Null for an item that the agent added.
  rule_key text,
  title text not null,
  stage text not null,
  applicable boolean not null default true,
  -- Of its latest document.
  version integer,
  updated_at timestamptz not null,
  unique (listing_id, rule_key)
);

create table disclosure_documents (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references compliance_items on delete cascade,
  version integer not null check (version > 0),
  file_name text not null,
  sha256 text not null,
  bytes bytea not null,
  attached_at timestamptz not null,
  unique (item_id, version)
);
-- A PDF is compressed already.
alter table disclosure_documents alter bytes set storage external;

-- Who may open a document. The listing's side sees neither these rows nor how many there are.
create table disclosure_copies (
  id uuid primary key default gen_random_uuid(),
  document_id uuid not null references disclosure_documents,
  -- An anonymous visitor's copy points to the visit alone.
  buyer_id uuid references users on delete cascade,
  visit_id uuid references visits on delete cascade,
  delivered_at timestamptz not null,
  acknowledged_at timestamptz,
  constraint named_or_anonymous check (num_nonnulls(buyer_id, visit_id) = 1),
  unique (buyer_id, document_id),
  unique (visit_id, document_id)
);
create index on disclosure_copies (document_id);

-- The broker's record. It points to no account or visit, so deleting one changes no line of it.
create table disclosure_records (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references compliance_items,
  version integer,
  kind text not null check (kind in (
    'delivered_to_visitors', 'delivered_to_buyer', 'acknowledged', 'acknowledged_by_buyer',
    'delivered_on_paper', 'signed_on_paper', 'declined', 'posted'
  )),
  person text,
  happened_on date not null,
  happened_at timestamptz,
  -- Its place in the list. An anonymous acknowledgement is filed at the end of its day.
  filed_at timestamptz not null,
  lapse text check (lapse in ('new_version', 'buyer_left')),
  foreign key (item_id, version) references disclosure_documents (item_id, version)
);
create index on disclosure_records (item_id, filed_at, id);
