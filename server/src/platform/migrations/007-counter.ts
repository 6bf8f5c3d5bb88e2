export default `
create table store_keys (
  id uuid primary key default gen_random_uuid(),
  store_id text not null references stores,
  label text not null,
  hash text not null unique,
  created_at timestamptz not null
);

alter table orders add collector jsonb, add ready_at timestamptz, add short_skus text[];
create index on orders (store_id, ready_by)
  where store_id is not null and status in ('submitted', 'ready_for_pickup');
create index on orders (store_id, updated_at) where store_id is not null and status = 'cancelled';
`;
