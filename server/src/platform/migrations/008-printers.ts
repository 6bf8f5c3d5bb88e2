export default `
-- Changes with anything that the finder's in-memory indexes are built from.
create table finder_edition (id uuid primary key);
insert into finder_edition values (gen_random_uuid());

create function renew_finder_edition() returns trigger language plpgsql as $$
begin
  update finder_edition set id = gen_random_uuid();
  return null;
end $$;

create trigger renew_finder_edition after insert or update or delete on printers
  for each statement execute function renew_finder_edition();
create trigger renew_finder_edition after insert or update or delete on printer_supplies
  for each statement execute function renew_finder_edition();
create trigger renew_finder_edition after insert or update or delete on products
  for each statement execute function renew_finder_edition();

create table saved_printers (
  id uuid primary key default gen_random_uuid(),
  company_id text not null references companies,
  user_id uuid not null references users,
  printer_id uuid not null references printers,
  nickname text not null,
  location text not null,
  shared boolean not null
);
create index on saved_printers (company_id);

create table printer_picks (
  saved_printer_id uuid not null references saved_printers on delete cascade,
  user_id uuid not null references users,
  sku text collate "C" not null,
  order_id uuid references orders on delete cascade
);
create unique index on printer_picks (user_id, sku, saved_printer_id) where order_id is null;
create index on printer_picks (saved_printer_id);
create index on printer_picks (order_id, sku);
`;
