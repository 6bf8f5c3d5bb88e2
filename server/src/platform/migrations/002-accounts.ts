export default `
create table companies (
  id text primary key,
  name text not null,
  requires_po boolean not null,
  cost_centers text[] not null,
  terms text,
  credit_limit_cents bigint,
  card_on_file text,
  tax_exempt boolean not null,
  time_zone text not null,
  rep_name text,
  rep_email text,
  rep_phone text,
  retired boolean not null default false
);

create table addresses (
  id uuid primary key default gen_random_uuid(),
  company_id text not null references companies,
  label text not null,
  line1 text not null,
  city text not null,
  region text not null,
  postal text not null,
  retired boolean not null default false,
  unique (company_id, label)
);

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  company_id text not null references companies,
  role text not null,
  spend_limit_cents bigint not null,
  approver_id uuid references users,
  default_ship_to_id uuid not null references addresses,
  chosen_ship_to_id uuid references addresses,
  chosen_cost_center text,
  active boolean not null
);
create index on users (company_id);
create index on users (approver_id);

create table sign_in_codes (
  user_id uuid primary key references users,
  code_hash text not null,
  token_hash text not null unique,
  tries int not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device_name text not null,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (user_id);

create table refresh_tokens (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  used_at timestamptz
);
create index on refresh_tokens (session_id);

create table invoices (
  company_id text not null references companies,
  number text not null,
  issued date not null,
  due date not null,
  amount_cents bigint not null,
  paid_cents bigint not null,
  order_number text,
  primary key (company_id, number)
);
`;
