const recountOn = (event: string, rows: string) => `
  create trigger recount_${event} after ${event} on invoices
    referencing ${rows} table as changed for each statement execute function invoices_changed();`;

export default `
create or replace function is_purchase(status text) returns boolean language sql immutable
  return counts_as_spend(status);

-- Sums by UTC month and by UTC day. They start empty, with every order waiting to be rolled up.
drop table spend_by_buyer, spend_by_line;
delete from spend_changes;
insert into spend_changes (order_id, company_id, created_at, sign)
  select id, company_id, created_at, 1 from orders where counts_as_spend(status) order by created_at;

create table spend_by_buyer (
  company_id text not null,
  unit text not null,
  start timestamptz not null,
  user_id uuid not null,
  cost_center text collate "C" not null,
  order_count int not null,
  total_cents bigint not null,
  primary key (company_id, unit, start, user_id, cost_center)
);

-- One index finds a name's periods and the other ranks a period. They start differently, so that the
-- planner cannot take one for the other's job.
create table spend_by_line (
  company_id text not null,
  user_id uuid not null,
  grouped_by text not null,
  unit text not null,
  start timestamptz not null,
  name text collate "C" not null,
  qty bigint not null,
  total_cents bigint not null,
  list_cents bigint not null,
  primary key (name, company_id, user_id, grouped_by, unit, start)
);
create index on spend_by_line (start, unit, company_id, user_id, grouped_by, total_cents);

create index on orders (user_id, created_at, number) where status not in ('delivered', 'picked_up');

drop index stock_sku_idx;
create index on stock (sku) include (location_id, on_hand, held) where location_id <> '';

create index on invoices (company_id, (paid_cents >= amount_cents), due, number)
  include (amount_cents, paid_cents);

create view uninvoiced_orders as
  select id, company_id, status, total_cents from orders
  where payment = 'account' and not exists (
    select from invoices where company_id = orders.company_id and order_number = orders.number);

-- Leaves out the changes that still wait in spend_changes.
create table uninvoiced_sums (company_id text primary key, total_cents bigint not null);

create function uninvoiced_waiting(company text) returns bigint language plpgsql stable as $$
begin
  return (
    select coalesce(sum(sign * total_cents), 0) from spend_changes,
      lateral (select total_cents from uninvoiced_orders where id = order_id offset 0) waiting
    where company_id = company);
end $$;

-- The roll-up shares this lock, so that it never counts against invoices that are about to change.
create function recount_uninvoiced(companies text[]) returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('uninvoiced'));
  insert into uninvoiced_sums
  select company, (
    select coalesce(sum(total_cents), 0) from uninvoiced_orders
    where company_id = company and counts_as_spend(status)) - uninvoiced_waiting(company)
  from unnest(companies) company
  on conflict (company_id) do update set total_cents = excluded.total_cents;
end $$;

create function invoices_changed() returns trigger language plpgsql as $$
begin
  perform recount_uninvoiced(array(select distinct company_id from changed));
  return null;
end $$;
${recountOn('insert', 'new')}
${recountOn('update', 'new')}
${recountOn('delete', 'old')}

select recount_uninvoiced(array(select id from companies));
`;
