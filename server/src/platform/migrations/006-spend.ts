export default `
create index on invoices (company_id, due, number);
create index on invoices (company_id, order_number);

-- Sums by UTC month, which no change of a company's time zone can outdate.
create table spend_by_buyer (
  company_id text not null,
  month timestamptz not null,
  user_id uuid not null,
  cost_center text collate "C" not null,
  order_count int not null,
  total_cents bigint not null,
  primary key (company_id, month, user_id, cost_center)
);

-- Each order line counts twice: under its category and under its SKU.
create table spend_by_line (
  company_id text not null,
  user_id uuid not null,
  grouped_by text not null,
  month timestamptz not null,
  name text collate "C" not null,
  qty bigint not null,
  total_cents bigint not null,
  list_cents bigint not null,
  primary key (company_id, user_id, grouped_by, month, name)
);

-- Orders that began (1) or ceased (-1) to count and are not in the sums yet. Writers only append, so
-- no order waits for another.
create table spend_changes (
  id bigint generated always as identity primary key,
  order_id uuid not null,
  company_id text not null,
  created_at timestamptz not null,
  sign int not null
);
create index on spend_changes (company_id, created_at);

create function counts_as_spend(status text) returns boolean language sql immutable
return status not in ('pending_approval', 'rejected', 'cancelled');

create function note_spend_change() returns trigger language plpgsql as $$
begin
  if counts_as_spend(old.status) then
    insert into spend_changes (order_id, company_id, created_at, sign)
    values (old.id, old.company_id, old.created_at, -1);
  end if;
  if counts_as_spend(new.status) then
    insert into spend_changes (order_id, company_id, created_at, sign)
    values (new.id, new.company_id, new.created_at, 1);
  end if;
  return null;
end $$;

create trigger spend_of_new_order after insert on orders
for each row execute function note_spend_change();

create trigger spend_of_changed_order after update of status, created_at on orders
for each row
when (counts_as_spend(old.status) <> counts_as_spend(new.status) or old.created_at <> new.created_at)
execute function note_spend_change();
`;
