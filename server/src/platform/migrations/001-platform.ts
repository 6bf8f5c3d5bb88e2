export default `
create table secrets (name text primary key, value text not null);

create table attempt_counts (
  key text primary key,
  count int not null,
  resets_at timestamptz not null
);

create table outbox (
  id bigint generated always as identity primary key,
  recipient text not null,
  subject text not null,
  body text not null,
  attachments jsonb not null,
  attempts int not null default 0,
  due_at timestamptz not null,
  expires_at timestamptz not null
);
create index on outbox (due_at);
`;
