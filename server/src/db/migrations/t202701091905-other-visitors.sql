create index on visits (listing_id) where kind in ('neighbor', 'agent');

update reports set summary = summary || '{"others": {"neighbors": 0, "agents": 0}}';
