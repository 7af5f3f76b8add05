import { describe, expect, it, onTestFinished } from 'vitest';
import { runScheduledJobs } from '../../src/jobs/scheduled-jobs.ts';
import { createTestBuilding } from '../support/buildings.ts';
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
