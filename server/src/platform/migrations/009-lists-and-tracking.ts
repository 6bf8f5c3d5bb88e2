export default `
create table shipment_counts (
  order_id uuid primary key references orders,
  shipment_count int not null
);

create index on orders (updated_at, number);
create index on orders (updated_at, number) where status = 'submitted';
`;
