-- A count that fell as an account went would show whose favorite it was.
alter table favorites
  alter buyer_id drop not null,
  drop constraint favorites_buyer_id_fkey,
  add foreign key (buyer_id) references users on delete set null;
