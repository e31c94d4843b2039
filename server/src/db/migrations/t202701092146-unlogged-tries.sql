-- Counting a try then waits for no disk. A crash or a failover starts every count again.
alter table tries set unlogged;
