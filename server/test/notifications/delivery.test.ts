import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PushListener } from '../../src/gateways/push-listener.ts';
import { BUILDINGS_PER_DELIVERY_JOB, writeEachBuilding } from '../../src/jobs/job.ts';
import { runScheduledJobs } from '../../src/jobs/scheduled-jobs.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { notifyAdmins } from '../../src/modules/notifications/notify.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import { listInbox, runDeliveryJob } from '../support/notifications.ts';

const context = setUpTestContext();

async function createNotifiedOwner() {
  const building = await createTestBuilding(context);
  const owner = await addTestMember(building, 'owner');
  await owner.post('/devices', { token: `device-of-${owner.identity.userId}` });
  await recordPayment(building);
  return { building, owner, userId: owner.identity.userId };
}

async function subscribeToPushes(userId: string) {
  const listener = new PushListener(context.database);
  const onPush = vi.fn();
  onTestFinished(() => listener.close());
  await listener.subscribe(userId, onPush);
  return onPush;
}

function countQueuedJobs() {
  return context.database.$count(sql`graphile_worker.jobs`);
}

function deleteQueuedJobs() {
  return context.database.execute(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
}

describe('delivery job', () => {
  it('is enqueued by a write that notifies', async () => {
    const building = await createTestBuilding(context);
    await addTestMember(building, 'owner');
    await deleteQueuedJobs();

    await recordPayment(building);

    expect(await countQueuedJobs()).toBe(1);
  });

  it('is run by the worker', async () => {
    const { userId } = await createNotifiedOwner();

    const worker = await startWorker(context, context.app.log);
    onTestFinished(() => worker.stop());

    await expect
      .poll(() => context.pushGateway.listPushes(userId), { timeout: 20_000 })
      .toHaveLength(1);
  });

  it('is replaced at startup if it was lost', async () => {
    const { userId } = await createNotifiedOwner();
    await deleteQueuedJobs();

    const worker = await startWorker(context, context.app.log);
    onTestFinished(() => worker.stop());

    await expect
      .poll(() => context.pushGateway.listPushes(userId), { timeout: 20_000 })
      .toHaveLength(1);
  });

  it('sends one push when it runs concurrently', async () => {
    const { userId } = await createNotifiedOwner();

    await Promise.all([1, 2, 3].map(() => runDeliveryJob(context)));

    expect(context.pushGateway.listPushes(userId)).toHaveLength(1);
  });

  it('keeps the payment and the notice when the gateway fails', async () => {
    vi.spyOn(context.pushGateway, 'send').mockRejectedValue(new Error('Simulated outage'));
    const { building, owner } = await createNotifiedOwner();

    await expect(runDeliveryJob(context)).rejects.toThrow('failed for 1 notifications');

    expect(await listItems(building.admin, '/payments')).toHaveLength(1);
    expect(await listInbox(owner)).toHaveLength(1);
  });

  it('sends a failed push on the next run', async () => {
    const send = vi
      .spyOn(context.pushGateway, 'send')
      .mockRejectedValue(new Error('Simulated outage'));
    const { userId } = await createNotifiedOwner();
    await Promise.allSettled([runDeliveryJob(context)]);
    send.mockRestore();

    await runDeliveryJob(context);

    expect(context.pushGateway.listPushes(userId)).toHaveLength(1);
  });
});

describe('scheduled run', () => {
  const text = { title: 'Title', body: 'Body' };
  const message = { target: 'home' as const, texts: { en: text, hi: text, te: text } };

  function createJobContext() {
    return { ...context, logger: context.app.log };
  }

  it('delivers its reminders', async () => {
    const owner = await addTestMember(await createTestBuilding(context), 'owner');
    context.clock.setNow('2027-02-05T09:00:00+05:30');

    await runScheduledJobs(createJobContext());

    expect(context.pushGateway.listPushes(owner.identity.userId)).toMatchObject([
      { title: 'Payment reminder' },
    ]);
  });

  it('enqueues one delivery job per batch of notified buildings', async () => {
    const buildings = Array(BUILDINGS_PER_DELIVERY_JOB + 1).fill(await createTestBuilding(context));
    await deleteQueuedJobs();

    await writeEachBuilding(createJobContext(), buildings, async writeContext => {
      await notifyAdmins(writeContext, [message]);
    });

    expect(await countQueuedJobs()).toBe(2);
  });

  it("enqueues a batch's delivery before the next batch", async () => {
    const buildings = Array(BUILDINGS_PER_DELIVERY_JOB + 1).fill(await createTestBuilding(context));
    await deleteQueuedJobs();
    let jobCountAtLastBuilding;

    await writeEachBuilding(createJobContext(), buildings, async () => {
      jobCountAtLastBuilding = await countQueuedJobs();
    });

    expect(jobCountAtLastBuilding).toBe(1);
  });
});

describe('PushListener', () => {
  it("receives a push to the user's registered device", async () => {
    const { userId } = await createNotifiedOwner();
    const onPush = await subscribeToPushes(userId);

    await runDeliveryJob(context);

    await expect.poll(() => onPush.mock.calls, { timeout: 20_000 }).toHaveLength(1);
  });

  it('calls its subscribers when its connection is cut', async () => {
    const onPush = await subscribeToPushes('user-id');

    await context.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query = 'listen push'
    `);

    await expect.poll(() => onPush.mock.calls, { timeout: 20_000 }).toHaveLength(1);
  });
});

describe('GET /notifications/poll', () => {
  it('returns the notifications after afterId', async () => {
    const { owner } = await createNotifiedOwner();

    expect(await listItems(owner, '/notifications/poll', { afterId: 0 })).toHaveLength(1);
  });

  it('returns no items after the timeout', async () => {
    const { owner } = await createNotifiedOwner();
    const afterId = (await owner.post('/devices', { token: 'new-device' })).json()
      .latestNotificationId;

    expect(
      await listItems(owner, '/notifications/poll', { afterId, timeoutSeconds: 0.05 }),
    ).toEqual([]);
  });
});
