import { describe, expect, it } from 'vitest';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { createExpense, createVendor } from '../support/expenses.ts';

const context = setUpTestContext();

describe('vendors', () => {
  it('are listed for a resident by name, ignoring case', async () => {
    const building = await createTestBuilding(context);
    await createVendor(building);
    await createVendor(building, { name: 'apex Lifts', phone: null });

    expect(await listItems(await addTestMember(building, 'owner'), '/vendors')).toMatchObject([
      { name: 'apex Lifts', phone: null },
      { name: 'Balaji Plumbing', phone: '+919123456789' },
    ]);
  });

  it.each([
    ['040 2345 6789', '+914023456789'],
    ['1800 425 1234', '+9118004251234'],
    ['1800 1234', '+9118001234'],
    ['1860-266-1234', '+9118602661234'],
  ])('accept the number %s', async (phone, expectedPhone) => {
    const vendor = await createVendor(await createTestBuilding(context), { phone });

    expect(vendor.phone).toBe(expectedPhone);
  });

  it('refuse a landline without its area code', async () => {
    const { admin } = await createTestBuilding(context);

    const response = await admin.post('/vendors', {
      name: 'Apex',
      trade: 'Lift',
      phone: '23456789',
    });

    expect(response.statusCode).toBe(400);
  });

  it('refuse an edit with a stale version', async () => {
    const building = await createTestBuilding(context);
    const { id } = await createVendor(building);
    await building.admin.patch(`/vendors/${id}`, { version: 1, trade: 'Borewell' });

    const response = await building.admin.patch(`/vendors/${id}`, { version: 1, trade: 'Pumps' });

    expect(response.json().code).toBe('version_conflict');
  });

  it('leave the directory but stay on their expenses when archived', async () => {
    const building = await createTestBuilding(context);
    const { id } = await createVendor(building);
    await createExpense(building, { vendorId: id });

    await building.admin.delete(`/vendors/${id}`);

    expect(await listItems(building.admin, '/vendors')).toEqual([]);
    expect(await listItems(building.admin, '/expenses')).toMatchObject([
      { vendorName: 'Balaji Plumbing' },
    ]);
  });

  it('have a history without their phone numbers', async () => {
    const building = await createTestBuilding(context);
    const { id } = await createVendor(building);
    await building.admin.patch(`/vendors/${id}`, { version: 1, phone: '9123456780' });
    await building.admin.delete(`/vendors/${id}`);

    const entries = await listItems(building.admin, '/audit', { entityId: id });

    expect(entries).toMatchObject([
      { action: 'delete', before: { name: 'Balaji Plumbing' } },
      { action: 'update', after: { hasPhoneChanged: true } },
      { action: 'create', byUserName: 'Test Admin' },
    ]);
    expect(JSON.stringify(entries)).not.toContain('912345678');
  });

  it('cannot be archived from another building', async () => {
    const { id } = await createVendor(await createTestBuilding(context));
    const { admin } = await createTestBuilding(context);

    expect((await admin.delete(`/vendors/${id}`)).statusCode).toBe(404);
  });
});
