import { describe, expect, it } from 'vitest';
import { serializeError } from '../../src/common/logging.ts';
import { auditEntries } from '../../src/database/schema/audit.ts';
import { users } from '../../src/database/schema/users.ts';
import { createTestBuilding, createTestUser } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { insertWaterDue } from '../support/dues.ts';

const context = setUpTestContext();

describe('database', () => {
  it('rejects an update of an audit entry', async () => {
    await createTestBuilding(context);

    const update = context.database.update(auditEntries).set({ byUser: null });

    await expect(update).rejects.toHaveProperty('cause.message', 'audit_entries is append-only');
  });

  it('rejects a delete of an audit entry', async () => {
    await createTestBuilding(context);

    const deletion = context.database.delete(auditEntries);

    await expect(deletion).rejects.toHaveProperty('cause.message', 'audit_entries is append-only');
  });

  it('rejects a reference to a flat of another building', async () => {
    const building = await createTestBuilding(context);
    const { flatId } = await createTestBuilding(context);

    const insertion = insertWaterDue(building, { month: CURRENT_MONTH, amount: 100, flatId });

    await expect(insertion).rejects.toHaveProperty('cause.constraint', 'dues_flat_fk');
  });

  it('logs a failed query without its parameters', async () => {
    const { phone } = (await createTestUser(context)).identity;

    const error = await context.database
      .insert(users)
      .values({ phone, createdAt: context.clock.getNow() })
      .catch(queryError => queryError);

    expect(serializeError(error).code).toBe('23505');
    expect(JSON.stringify(serializeError(error))).not.toContain(phone);
  });
});
