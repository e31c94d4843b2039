-- Each job runner's last sign of life, so that the jobs of a dead one can be given to another.
create table job_runners (id text primary key, seen_at timestamptz not null);
