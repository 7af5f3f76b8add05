-- One flat that paid ₹1,500 of January's ₹2,000, in the schema of this migration.
insert into users (id, phone, name, created_at)
values ('00000000-0000-4000-8000-000000000001', '+919800000001', 'Anita Rao', '2027-01-01');

insert into buildings (
  id, name, due_amount, corpus_opening, start_month, last_billed_month, last_receipt_number, created_at
)
values (
  '00000000-0000-4000-8000-000000000002', 'Palm Court', 200000, 1000000, '2027-01', '2027-01', 1,
  '2027-01-01'
);

insert into rates (building_id, effective_month, amount)
select id, start_month, due_amount from buildings;

insert into memberships (building_id, user_id, role, joined_at)
select buildings.id, users.id, 'admin', '2027-01-01' from buildings, users;

insert into flats (building_id, number, sort_key, start_month, created_at)
select id, '101', '000000000101', start_month, created_at from buildings;

insert into dues (building_id, flat_id, month, kind, amount, paid_amount, due_date, created_at)
select building_id, id, '2027-01', 'maintenance', 200000, 150000, '2027-01-10', created_at from flats;

insert into payments (
  building_id, flat_id, month, amount, allocated_amount, covered_months, method, paid_on,
  receipt_number, created_by, created_at
)
select building_id, flats.id, '2027-01', 150000, 150000, '{2027-01}', 'cash', '2027-01-05', 1,
  users.id, '2027-01-05'
from flats, users;

insert into allocations (building_id, payment_id, due_id, amount)
select payments.building_id, payments.id, dues.id, 150000 from payments, dues;

insert into monthly_totals (building_id, month, income_amount, expense_amount)
select id, '2027-01', 150000, 0 from buildings;

insert into audit_entries (building_id, entity, entity_id, action, by_user, at, after)
select building_id, 'payment', id, 'create', created_by, created_at,
  jsonb_build_object('flatId', flat_id, 'month', month, 'amount', amount, 'paidOn', paid_on)
from payments;
