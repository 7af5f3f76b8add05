import { describe, expect, it } from 'vitest';
import { createTestUser } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';

const context = setUpTestContext();

describe('/me', () => {
  it('hides the phone number from neighbours by default', async () => {
    const user = await createTestUser(context);

    expect((await user.get('/me')).json().showPhone).toBe(false);
  });

  it('stores the changed fields', async () => {
    const user = await createTestUser(context);
    const changes = { name: 'శ్రీ లక్ష్మి', email: 'l@example.com', showPhone: true, language: 'te' };

    await user.patch('/me', changes);

    expect((await user.get('/me')).json()).toEqual({ id: user.identity.userId, ...changes });
  });

  it.each([{}, { name: '  ' }, { email: 'not an address' }])('refuses %j', async changes => {
    const user = await createTestUser(context);

    expect((await user.patch('/me', changes)).statusCode).toBe(400);
  });
});
