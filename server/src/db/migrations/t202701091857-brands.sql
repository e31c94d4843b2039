create table brands (
  agent_id uuid unique references users on delete cascade,
  team_id uuid unique references teams on delete cascade,
  -- It goes into pages' CSS unescaped.
  color text check (color ~ '^#[0-9A-F]{6}$'),
  logo_id uuid references photos,
  -- A team's. An agent's own photo is in their profile.
  photo_id uuid references photos,
  check (num_nonnulls(agent_id, team_id) = 1)
);
create index on brands (logo_id);
create index on brands (photo_id);
