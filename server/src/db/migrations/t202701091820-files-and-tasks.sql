create table files (
  id uuid primary key default gen_random_uuid(),
  store text not null check (store in ('postgres', 'bucket')),
  -- Until it has all arrived, this is the most that it may come to, and it has no digest.
  size integer not null,
  sha256 text,
  -- Whose allowance it counts against.
  owner_id uuid references users on delete set null,
  created_at timestamptz not null,
  -- When pruning next asks whether any row still refers to it.
  review_at timestamptz not null
);
create index on files (owner_id) include (size, created_at);
create index on files (review_at);

-- The default store. Every part but a file's last has 262,144 bytes.
create table file_parts (
  file_id uuid references files on delete cascade,
  position integer,
  bytes bytea not null,
  primary key (file_id, position)
);
-- Photos and PDFs do not compress further.
alter table file_parts alter bytes set storage external;

create function pg_temp.stored(content bytea) returns uuid language sql as $$
  with file as (
    insert into files (store, size, sha256, created_at, review_at)
    values ('postgres', length(content), encode(sha256(content), 'hex'), now(), now())
    returning id
  ), parts as (
    insert into file_parts
    select id, part, substring(content from part * 262144 + 1 for 262144)
    from file, generate_series(0, (length(content) - 1) / 262144) part
  )
  select id from file
$$;

alter table photos
  alter small type uuid using pg_temp.stored(small),
  alter large type uuid using pg_temp.stored(large);
alter table photos add foreign key (small) references files, add foreign key (large) references files;
create index on photos (small);
create index on photos (large);

alter table disclosure_documents alter bytes type uuid using pg_temp.stored(bytes);
alter table disclosure_documents rename bytes to file_id;
alter table disclosure_documents add foreign key (file_id) references files;
create index on disclosure_documents (file_id);

drop function pg_temp.stored;

-- What requests are waiting for a worker to do. A row lasts only as long as its request.
create unlogged table tasks (
  id uuid primary key,
  name text not null,
  lane text not null,
  caller_id uuid,
  request text not null,
  turn_at timestamptz not null,
  is_started boolean not null default false,
  -- Rises for as long as a worker that has it, or could take it, is alive.
  heartbeats integer not null default 0,
  outcome text
);
