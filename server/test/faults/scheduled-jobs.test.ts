import { describe, expect, it, onTestFinished } from 'vitest';
import { runScheduledJobs } from '../../src/jobs/scheduled-jobs.ts';
import { createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { uploadPhoto } from '../support/files.ts';

const context = setUpTestContext();

async function runJobsWithoutContractsTable() {
  await context.database.execute('alter table contracts rename to renamed_contracts');
  onTestFinished(async () => {
    await context.database.execute('alter table renamed_contracts rename to contracts');
  });
  return runScheduledJobs({ ...context, logger: context.app.log.child({}, { level: 'silent' }) });
}

describe('a failing scheduled job', () => {
  it('does not stop the later jobs', async () => {
    const { admin } = await createTestBuilding(context);
    const unattachedFileId = await uploadPhoto(admin);
    context.clock.setNow('2027-03-01T10:00:00+05:30');

    await Promise.allSettled([runJobsWithoutContractsTable()]);

    expect((await admin.get(`/files/${unattachedFileId}`)).statusCode).toBe(404);
  });

  it('fails the run, so that the worker retries it', async () => {
    await expect(runJobsWithoutContractsTable()).rejects.toThrow('sendContractReminders');
  });
});

describe("a failure in one building's transaction", () => {
  it('does not stop the other buildings', async () => {
    const buildings = [
      await createTestBuilding(context),
      await createTestBuilding(context),
      await createTestBuilding(context),
    ];
    await context.database.execute(
      `alter table dues add constraint simulated_failure check (building_id <> '${buildings[1]!.id}') not valid`,
    );
    context.clock.setNow('2027-02-01T10:00:00+05:30');

    await runScheduledJobs({ ...context, logger: context.app.log.child({}, { level: 'silent' }) });

    const dueLists = await Promise.all(
      buildings.map(({ admin, flatId }) => listItems(admin, '/dues', { flatId })),
    );
    expect(dueLists.map(dues => dues.length)).toEqual([2, 1, 2]);
  });
});
