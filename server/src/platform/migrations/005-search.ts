/** Statement triggers for one table, which see the rows that a statement touched as `changed`. */
const onAnyChange = (table: string, run: string) =>
  [
    ['insert', 'new'],
    ['update', 'new'],
    ['delete', 'old'],
  ]
    .map(
      ([event, rows]) => `
create trigger copy_${event} after ${event} on ${table}
referencing ${rows} table as changed for each statement execute function ${run};`,
    )
    .join('');

export default `
-- Each process keeps its own copy of these parts, and reloads one whose version has risen.
create table copy_versions (
  part text primary key,
  version int not null,
  raised_by xid8 not null
);

create function raise_copy_versions(parts text[]) returns void language plpgsql as $$
begin
  insert into copy_versions
  select part, 1, pg_current_xact_id() from unnest(parts) part order by part
  on conflict (part) do update set version = copy_versions.version + 1, raised_by = excluded.raised_by
  where copy_versions.raised_by <> excluded.raised_by;
end $$;

create function part_changed() returns trigger language plpgsql as $$
begin
  perform raise_copy_versions(array[tg_argv[0]]) where exists (select from changed);
  return null;
end $$;
${onAnyChange('products', `part_changed('catalog')`)}
${onAnyChange('printers', `part_changed('catalog')`)}
${onAnyChange('printer_supplies', `part_changed('catalog')`)}
${onAnyChange('stores', `part_changed('stores')`)}

create function company_part_changed() returns trigger language plpgsql as $$
begin
  perform raise_copy_versions(array(select distinct tg_argv[0] || ':' || company_id from changed));
  return null;
end $$;
${onAnyChange('contract_prices', `company_part_changed('prices')`)}

create function stock_rows_changed() returns trigger language plpgsql as $$
begin
  perform raise_copy_versions(array(select distinct 'stock:' || location_id from changed));
  return null;
end $$;
create trigger copy_insert after insert on stock
referencing new table as changed for each statement execute function stock_rows_changed();
create trigger copy_delete after delete on stock
referencing old table as changed for each statement execute function stock_rows_changed();

-- Only selling out or coming back counts, so ordinary orders never queue for the version's row.
create function stock_levels_changed() returns trigger language plpgsql as $$
begin
  perform raise_copy_versions(array_agg(distinct 'stock:' || location_id)) from (
    select location_id, sku, on_hand > held from later
    except select location_id, sku, on_hand > held from earlier
  ) flipped having count(*) > 0;
  return null;
end $$;
create trigger copy_update after update on stock
referencing old table as earlier new table as later
for each statement execute function stock_levels_changed();

create table purchases (
  company_id text not null,
  sku text collate "C" not null,
  position bigint generated always as identity,
  primary key (company_id, sku)
);
${onAnyChange('purchases', `company_part_changed('purchases')`)}

create function is_purchase(status text) returns boolean language sql immutable
return status not in ('pending_approval', 'rejected', 'cancelled');

create function record_purchases() returns trigger language plpgsql as $$
begin
  if is_purchase(new.status) then
    insert into purchases (company_id, sku)
    select company_id, sku from order_lines where order_id = new.id order by sku
    on conflict do nothing;
  else
    delete from purchases p
    where p.company_id = new.company_id
      and p.sku in (select sku from order_lines where order_id = new.id)
      and not exists (
        select from order_lines l join orders o on o.id = l.order_id
        where l.company_id = p.company_id and l.sku = p.sku and is_purchase(o.status));
  end if;
  return null;
end $$;
-- Deferred, because an order's lines are written after it.
create constraint trigger copy_insert after insert on orders initially deferred
for each row when (is_purchase(new.status)) execute function record_purchases();
create constraint trigger copy_update after update of status on orders initially deferred
for each row when (is_purchase(new.status) <> is_purchase(old.status)) execute function record_purchases();
`;
