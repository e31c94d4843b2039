-- These became special cases. One that an agent has worked on stays on its list.
update compliance_items set applicable = false
where rule_key in ('CT/foundation', 'NY/farmland') and version is null
  and not exists (select from disclosure_records where item_id = compliance_items.id);

alter table disclosure_records
  drop constraint disclosure_records_kind_check,
  add check (kind in (
    'delivered_to_visitors', 'delivered_to_buyer', 'acknowledged', 'acknowledged_by_buyer',
    'delivered_by_link', 'acknowledged_by_link',
    'delivered_on_paper', 'signed_on_paper', 'declined', 'posted'
  ));

create table packet_documents (
  link_id uuid not null references private_links on delete cascade,
  document_id uuid not null references disclosure_documents,
  acknowledged_at timestamptz,
  primary key (link_id, document_id)
);
create index on packet_documents (document_id);
