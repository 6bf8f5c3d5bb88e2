export default `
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
