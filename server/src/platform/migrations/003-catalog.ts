export default `
create table tax_rates (region text primary key, rate_ppm int not null);

create table products (
  sku text collate "C" primary key,
  name text not null,
  brand text not null,
  category text not null,
  price_cents int not null,
  uom text not null,
  description text,
  barcodes text[] not null,
  part_number text,
  image_urls text[] not null,
  discontinued boolean not null,
  replaced_by text collate "C",
  supply_type text,
  color text,
  page_yield int,
  pack_count int,
  original boolean
);
create index on products (regexp_replace(lower(sku), '[[:space:][:punct:]]', '', 'g'));

-- Neither this nor stock has a foreign key: imports check the SKUs far faster, and no product is ever deleted.
create table product_barcodes (
  gtin text collate "C" not null,
  sku text collate "C" not null,
  primary key (gtin, sku)
);
create index on product_barcodes (sku);

create table contract_prices (
  company_id text not null references companies,
  sku text collate "C" not null references products,
  price_cents int not null,
  primary key (company_id, sku)
);

create table stores (
  id text primary key check (id <> ''),
  name text not null,
  address text not null,
  city text not null,
  region text not null,
  postal text not null,
  lat float8 not null,
  lng float8 not null,
  time_zone text not null,
  week jsonb not null,
  phone text,
  closed_dates text[] not null,
  retired boolean not null default false
);

create table stock (
  location_id text collate "C" not null,
  sku text collate "C" not null,
  on_hand int not null check (on_hand >= 0),
  held int not null default 0 check (held >= 0),
  primary key (location_id, sku)
);
create index on stock (sku) where location_id <> '';

create table printers (
  id uuid primary key default gen_random_uuid(),
  brand text not null,
  model text not null,
  brand_key text not null,
  model_key text not null,
  unique (brand_key, model_key)
);

create table printer_supplies (
  printer_id uuid not null references printers,
  sku text collate "C" not null references products,
  primary key (printer_id, sku)
);
create index on printer_supplies (sku);
`;
