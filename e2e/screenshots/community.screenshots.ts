import type { Route } from '@playwright/test';
import { TEST_PHOTO_PATH } from '../../dev/testing/testFiles';
import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { test } from '../support/fixtures';
import { refuseNextWrite } from '../support/refuseNextWrite';

test('announcements and requests of an admin', async ({ app }) => {
  const { announcements, common, navigation, requests } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('Requests');
  await app.captureScreen('requests-board', 'Lift door');

  await app.pressControl('Lift door');
  await app.captureScreen('request-open', requests.timeline);
  await app.pressControl(requests.update.title);
  await app.pressControl(requests.states.done, 'radio');
  await app.fillField(requests.cost.label, '1,500');
  await app.captureScreen('request-update', requests.expense.create);
  await refuseNextWrite(app, /api\/requests\/[\da-f-]{36}/);
  await app.pressControl(common.save);
  await app.captureScreen('request-conflict', common.conflict.title);
  await app.goBack();
  await app.pressControl(common.discard.confirm);
  await app.goBack();

  await app.openTab('More');
  await app.pressControl(navigation.menu.Announcements);
  await app.captureScreen('announcements', 'Parking rules');
  await app.pressControl(announcements.post.title);
  await app.captureScreen('announcement-post', announcements.post.hint);
  await app.goBack();
  await app.pressControl('Parking rules');
  await app.captureScreen('announcement', announcements.pin.remove);
  await app.pressControl(announcements.delete.action);
  await app.captureScreen('announcement-delete', announcements.delete.title);
  await app.pressControl(common.cancel);
  await app.pressControl(announcements.edit.title);
  await app.captureScreen('announcement-edit', announcements.edit.hint);

  await refuseNextWrite(app, /api\/announcements\//);
  await app.fillField(announcements.fields.title, 'Parking rules from February');
  await app.pressControl(common.save);
  await app.captureScreen('announcement-conflict', common.conflict.title);
});

test('notices, requests and splits of a resident', async ({ app }) => {
  const { common, files, requests, splits } = app.text;
  await app.openDemoBuilding('owner');
  await app.openTab('Notices');
  await app.captureScreen('announcements-resident', 'Parking rules');
  const announcementUrl = /api\/announcements\/[\da-f-]{36}/;
  const heldRoute = new Promise<Route>(resolve => app.page.route(announcementUrl, resolve));
  await app.pressControl('Parking rules');
  await app.captureScreen('announcement-loading', app.text.announcements.notice, {
    isLoading: true,
  });
  await app.page.route(announcementUrl, route => route.abort());
  await (await heldRoute).abort();
  await app.captureScreen('announcement-error', common.loadFailed);
  await app.goBack();
  for (const [name, status, code, title] of [
    ['announcement-not-found', 404, 'not_found', common.notFound.title],
    ['announcement-forbidden', 403, 'forbidden', common.forbidden.title],
  ] as const) {
    const json = { code, message: `Announcement request failed with status ${status}` };
    await app.page.route(announcementUrl, route => route.fulfill({ status, json }));
    await app.pressControl('Parking rules');
    await app.captureScreen(name, title);
    await app.goBack();
  }
  await app.page.unrouteAll();
  await app.pressControl('Parking rules');
  await app.captureScreen('announcement-resident', common.share);
  await app.goBack();

  await app.openTab('Requests');
  await app.captureScreen('requests-resident', 'Seepage');
  await app.pressControl('Seepage');
  await app.captureScreen('request-done', requests.timeline);
  await app.goBack();
  await app.pressControl(requests.raise.title);
  await app.pickFile(files.sources.library, TEST_PHOTO_PATH);
  await app.captureScreen('request-raise', files.tapToView);
  await app.page.context().setOffline(true);
  await app.captureScreen('request-raise-offline', common.offline.cannotSave);
  await app.page.context().setOffline(false);
  await app.goBack();
  await app.pressControl(common.discard.confirm);

  await app.openTab('Splits');
  await app.captureScreen('splits', splits.receivable);
  await app.pressControl('Van for');
  await app.captureScreen('split-participant', splits.own.hint);
  await app.goBack();
  await app.pressControl('Terrace dinner');
  await app.captureScreen('split-creator', splits.settle.hint);
  await app.goBack();

  await app.pressControl(splits.create);
  await app.fillField(splits.form.title, 'Kites for Sankranti');
  await app.fillField(splits.form.total, '1,000');
  await app.captureScreen('split-details', splits.form.totalHint);
  await app.pressControl(splits.form.choosePeople);
  await app.pressControl('A. Bhavani', 'checkbox');
  await app.captureScreen('split-equal', '₹500.00');
  await app.goBack();
  await app.pressControl(splits.methods.custom, 'radio');
  await app.pressControl(splits.form.choosePeople);
  await app.fillField(splits.form.shareOf, '1,000.01');
  await app.pressControl(splits.form.save);
  await app.captureScreen('split-unbalanced', splits.errors.split_unbalanced);
});

test('empty announcements, requests and splits', async ({ app }) => {
  const { announcements, navigation, requests, splits } = app.text;
  await app.signIn(DEMO_LOGINS.admin.phone);
  await app.pressControl('Sai Enclave');
  await app.openTab('Requests');
  await app.captureScreen('requests-empty', requests.empty.open.title);
  for (const [name, state] of [
    ['requests-empty-in-progress', 'in_progress'],
    ['requests-empty-done', 'done'],
    ['requests-empty-closed', 'closed'],
  ] as const) {
    await app.pressControl(requests.states[state], 'radio');
    await app.captureScreen(name, requests.empty[state].title);
  }

  await app.openTab('More');
  await app.pressControl(navigation.menu.Announcements);
  await app.captureScreen('announcements-empty', announcements.empty.title);
  await app.goBack();
  await app.pressControl(navigation.menu.MySplits);
  await app.captureScreen('splits-empty', splits.empty.all.title);
  await app.pressControl(splits.filters.pending, 'radio');
  await app.captureScreen('splits-settled', splits.empty.pending.title);
  await app.goBack();

  // A null item makes the list throw while it renders.
  const json = { items: [null], nextCursor: null };
  await app.page.route('**/api/vendors?*', route => route.fulfill({ json }));
  await app.pressControl(navigation.menu.Vendors);
  await app.captureScreen('render-error', navigation.recovery.title);
});
