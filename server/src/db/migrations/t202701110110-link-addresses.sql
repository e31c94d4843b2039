-- Where an agent had it sent, so that they need not type it for the next link.
alter table private_links add send_to text;

update private_links set send_to = approver.send_to
from showing_approvers approver where approver.link_id = private_links.id and revoked_at is null;
alter table showing_approvers drop send_to;
