import { Piscina } from 'piscina';
import { describe, expect, it, vi } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { formatAmountInWords } from '../../src/modules/receipts/amount-in-words.ts';
import { confirmClaims, submitClaim } from '../claims/support.ts';
import { addTestMember, createTestBuilding } from '../support/buildings.ts';
import { CURRENT_MONTH, runJobsOn, setUpTestContext } from '../support/context.ts';
import { deletePayment, recordPayment } from '../support/ledger.ts';
import { buildFlats, createReportBuilding, readPdfText } from './support.ts';

const context = setUpTestContext();

describe('formatAmountInWords', () => {
  it.each([
    [1, 'Zero and One Paisa'],
    [1_900, 'Nineteen'],
    [4_000, 'Forty'],
    [120_050, 'One Thousand Two Hundred and Fifty Paise'],
    [12_345_600, 'One Lakh Twenty Three Thousand Four Hundred Fifty Six'],
    [1_000_000_700, 'One Crore Seven'],
    [100_000_000_000, 'One Hundred Crore'],
  ])('spells %i paise', (amount, expectedWords) => {
    expect(formatAmountInWords(amount)).toBe(`Rupees ${expectedWords} Only`);
  });
});

describe('GET /payments/:id/receipt', () => {
  it('gives a resident the number, the amount in words and the covered dues', async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-12' });
    const { id } = await recordPayment(building, { amount: 450_000 });

    const text = await readPdfText(
      await addTestMember(building, 'owner'),
      `/payments/${id}/receipt`,
    );

    expect(text).toContain('Receipt No. 1');
    expect(text).toContain('Rupees Four Thousand Five Hundred Only');
    expect(text).toContain(
      'Maintenance Dec 2026 ₹2,000.00 Maintenance Jan 2027 ₹2,000.00 Advance ₹500.00 Total ₹4,500.00',
    );
  });

  it('is not queued in the worker pool of a large report', async () => {
    const building = await createTestBuilding(context, { flats: buildFlats(301) });
    const { id } = await recordPayment(building);
    const runTask = vi.spyOn(Piscina.prototype, 'run');

    await building.admin.get('/reports/monthly', { month: CURRENT_MONTH });
    await building.admin.get(`/payments/${id}/receipt`);

    expect(new Set(runTask.mock.contexts).size).toBe(2);
  });

  it("names the flat's owner and the tenant who claimed the payment", async () => {
    const flats = [{ number: '101', ownerName: 'Meera Nair' }];
    const building = await createTestBuilding(context, { flats });
    const tenant = await addTestMember(building, 'tenant');
    await readBody(tenant.patch('/me', { name: 'Kiran Das' }));
    const claim = await submitClaim({ owner: tenant, flatId: building.flatId });
    const [result] = await confirmClaims(building.admin, [claim]);

    const text = await readPdfText(tenant, `/payments/${result!.paymentId}/receipt`);

    expect(text).toContain('Owner Meera Nair Paid by Kiran Das');
  });

  it('does not name an owner who bought the flat after the payment', async () => {
    const building = await createTestBuilding(context);
    const { id } = await recordPayment(building);
    const sale = { ownerName: 'Imran Ali', ownerPhone: '9123456780', ownerChange: 'new_owner' };
    await readBody(building.admin.patch(`/flats/${building.flatId}`, sale));

    const text = await readPdfText(building.admin, `/payments/${id}/receipt`);

    expect(text).not.toContain('Imran Ali');
  });

  it('marks the receipt of a deleted payment void', async () => {
    const building = await createTestBuilding(context);
    const { id } = await deletePayment(building, await recordPayment(building));

    const text = await readPdfText(building.admin, `/payments/${id}/receipt`);

    expect(text).toMatch(/Receipt No. 1 · VOID .* Reason: Cheque bounced/);
  });

  it("returns 404 for a neighbour's payment", async () => {
    const building = await createReportBuilding(context);
    const owner = await addTestMember(building, 'owner');

    expect((await owner.get(`/payments/${building.partialPayment.id}/receipt`)).statusCode).toBe(
      404,
    );
  });

  it('returns 404 for a payment from before a tenant joined', async () => {
    const building = await createReportBuilding(context);
    await runJobsOn(context, '2027-01-20');
    const tenant = await addTestMember(building, 'tenant');

    expect((await tenant.get(`/payments/${building.payment.id}/receipt`)).statusCode).toBe(404);
  });

  it("returns 404 for another building's payment", async () => {
    const { payment } = await createReportBuilding(context);
    const { admin } = await createTestBuilding(context);

    expect((await admin.get(`/payments/${payment.id}/receipt`)).statusCode).toBe(404);
  });
});

describe('GET /flats/:id/statement/pdf', () => {
  it("lists an owner's dues and payments with a running balance", async () => {
    const building = await createReportBuilding(context);
    const owner = await addTestMember(building, 'owner');

    const text = await readPdfText(owner, `/flats/${building.flatId}/statement/pdf`);

    expect(text).toContain('Charged ₹6,000.00 Paid ₹4,000.00 Balance due ₹2,000.00');
    expect(text).toContain(
      'Dec 2026 ₹2,000.00 ₹4,000.00 5 Dec 2026 Receipt 1 · UPI ₹4,000.00 ₹0.00',
    );
  });

  it('omits payments from before a tenant joined', async () => {
    const building = await createReportBuilding(context);
    await runJobsOn(context, '2027-01-20');
    const tenant = await addTestMember(building, 'tenant');

    const text = await readPdfText(tenant, `/flats/${building.flatId}/statement/pdf`);

    expect(text).toContain(
      'Brought forward ₹2,000.00 Charged ₹0.00 Paid ₹0.00 Balance due ₹2,000.00',
    );
    expect(text).not.toContain('Receipt');
  });

  it("returns 404 for a neighbour's flat", async () => {
    const building = await createTestBuilding(context);
    const owner = await addTestMember(building, 'owner');

    expect((await owner.get(`/flats/${building.flatIds[1]}/statement/pdf`)).statusCode).toBe(404);
  });
});
