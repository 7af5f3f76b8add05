import path from 'node:path';
import { TEST_PHOTO_PATH } from '../../dev/testing/testFiles';
import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { test } from '../support/fixtures';
import {
  createBuilding,
  joinWithInvite,
  openMenuItem,
  shareInvite,
  submitWelcomeForm,
  waitForToastToClose,
} from '../support/membershipFlows';
import type { PreviewPage } from '../support/PreviewPage';

const UNSUPPORTED_PHOTO_PATH = path.join(__dirname, '../../assets/logo.svg');
const SNAPSHOT_URL = '**/api/caretaker/snapshot?*';
const CARETAKER_PHONE = '9000000998';

async function captureJobs(app: PreviewPage) {
  const { home, jobs, keep, sync } = app.text.caretaker;
  await app.pressControl(home.jobs);
  await app.pressControl(jobs.names.dustbins, 'checkbox');
  await app.captureScreen('caretaker-jobs', sync.pending);
  await app.pressControl(jobs.names.dustbins, 'checkbox');
  await app.captureScreen('caretaker-jobs-undo', jobs.undoQuestion);
  await app.pressControl(keep);
  await app.goBack();
}

async function captureVisitors(app: PreviewPage) {
  const { home, visitors } = app.text.caretaker;
  await app.pressControl(home.visitors);
  await app.captureScreen('caretaker-visitors', visitors.whichFlat);
  await app.pressControl('A-103');
  await app.pressControl(visitors.purposes.delivery, 'radio');
  await app.captureScreen('caretaker-visitor-add', visitors.name);
  await app.pressControl(app.text.common.save);
  await app.captureScreen('caretaker-visitor-log', visitors.add);
  await app.goBack();
  await app.goBack();
}

async function captureMeter(app: PreviewPage) {
  const { home, meter } = app.text.caretaker;
  await app.pressControl(home.meter);
  await app.pressControl(meter.next);
  for (const digit of '528') {
    await app.pressControl(digit);
  }
  await app.captureScreen('caretaker-reading', '528');
  await app.pressControl(app.text.common.save);
  await app.captureScreen('caretaker-reading-warning', meter.warnings.aboveUsual);
  await app.pressControl(meter.confirm);
  await app.getText('A-102').waitFor();
  await app.captureScreen('caretaker-reading-empty', meter.prompt);
  await app.pressControl('7');
  await app.pressControl(app.text.common.save);
  await app.captureScreen('caretaker-reading-lower', meter.warnings.belowPrevious);
  await app.pressControl(meter.correct);
  await app.goBack();
  await app.captureScreen('caretaker-reading-discard', app.text.common.discard.title);
  await app.pressControl(app.text.common.discard.confirm);
  await app.captureScreen('caretaker-meter', meter.next);
  await app.goBack();
}

async function captureProblems(app: PreviewPage) {
  const { home, problem } = app.text.caretaker;
  await app.pressControl(home.problem);
  await app.captureScreen('caretaker-problem', problem.takePhoto);
  await app.pickFile(problem.takePhoto, TEST_PHOTO_PATH);
  await app.pressControl(problem.suggestions.light, 'radio');
  await app.captureScreen('caretaker-problem-photo', problem.note);
  await app.pressControl(problem.removePhoto);
  await app.page.context().grantPermissions([]);
  await app.pressControl(problem.takePhoto);
  await app.captureScreen('caretaker-problem-denied', problem.pickFailures.denied);
  await app.pickFile(problem.choosePhoto, UNSUPPORTED_PHOTO_PATH);
  await app.getControl(problem.removePhoto).waitFor();
  await app.pressControl(problem.send);
  await app.captureScreen('caretaker-problems', problem.states.queued);
}

test('caretaker mode', async ({ app, context }) => {
  const { account, queue, sync } = app.text.caretaker;
  await app.openDemoBuilding('caretaker');
  await app.captureScreen('caretaker-home', '2 / 5');
  await app.pressControl(account.title);
  await app.captureScreen('caretaker-account', account.profile);
  await app.pressControl(app.text.common.close);
  await app.pressControl(sync.sent);
  await app.captureScreen('caretaker-queue-empty', queue.emptyMessage);
  await app.goBack();

  await context.setOffline(true);
  await captureJobs(app);
  await captureVisitors(app);
  await captureMeter(app);
  await captureProblems(app);
  await app.pressControl(sync.pending);
  await app.captureScreen('caretaker-queue', queue.explanation);

  await context.setOffline(false);
  await app.captureScreen('caretaker-queue-rejected', queue.sendWithoutPhoto);
  await app.pressControl(app.text.common.delete);
  await app.captureScreen('caretaker-queue-delete', queue.deleteMessage);
});

test('caretaker mode on a later day', async ({ app, context, openSecondApp }) => {
  const { caretaker, water } = app.text;
  const { home, meter, visitors } = caretaker;
  await app.openDemoBuilding('caretaker');
  await app.getText('2 / 5').waitFor();
  await context.setOffline(true);
  await context.clock.setSystemTime('2027-01-13T09:00:00+05:30');
  await app.pressControl(home.visitors);
  await app.pressControl(visitors.today);
  await app.captureScreen('caretaker-visitor-log-empty', visitors.emptyTitle);

  await context.setOffline(false);
  const adminApp = await openSecondApp();
  await adminApp.openDemoBuilding('admin');
  await openMenuItem(adminApp, 'WaterBilling');
  await adminApp.pressControl(water.method.title);
  await adminApp.pressControl(water.method.equalOption, 'radio');
  await adminApp.getText(water.method.equalTitle).waitFor();
  await app.page.reload();
  await app.pressControl(home.meter);
  await app.captureScreen('caretaker-meter-closed', meter.closedReasons.noMeters);
});

test.describe('a new building', () => {
  test.use({ hasDemoData: false });

  test('caretaker mode without flats or records', async ({ app, openSecondApp }) => {
    const { caretaker, common, errors, members } = app.text;
    const { flats, home, problem, sync } = caretaker;
    const adminApp = await openSecondApp();
    await adminApp.signIn(DEMO_LOGINS.newUser.phone);
    await createBuilding(adminApp, 'Green Meadows');
    await submitWelcomeForm(adminApp, 'Anita Rao');
    await waitForToastToClose(adminApp, app.text.buildings.create.created);
    await openMenuItem(adminApp, 'WaterBilling');
    await adminApp.captureScreen('water-no-flats', app.text.flats.empty.title);
    await adminApp.goBack();
    await openMenuItem(adminApp, 'CaretakerActivity');
    await adminApp.captureScreen('activity-jobs-empty', app.text.activity.noJobs);
    await adminApp.pressControl(home.visitors, 'radio');
    await adminApp.captureScreen('activity-visitors-empty', app.text.activity.noVisitors.title);
    await adminApp.pressControl(members.invite.title.caretaker);
    const inviteMessage = await shareInvite(adminApp, 'caretaker', CARETAKER_PHONE);

    await app.page.route(SNAPSHOT_URL, () => {});
    await joinWithInvite(app, CARETAKER_PHONE, inviteMessage);
    await submitWelcomeForm(app, 'Ramesh');
    await app.getText(sync.sent).waitFor();
    await app.page.reload();
    await app.captureScreen('caretaker-home-new', sync.sent);
    await app.pressControl(home.visitors);
    await app.captureScreen('caretaker-flats-loading', home.visitors, { isLoading: true });

    await app.page.route(SNAPSHOT_URL, route => route.abort());
    await app.page.reload();
    await app.pressControl(home.visitors);
    await app.captureScreen('caretaker-flats-error', errors.server_unreachable);

    await app.page.unrouteAll();
    await app.pressControl(common.retry);
    await app.captureScreen('caretaker-flats-empty', flats.emptyMessage);
    await app.goBack();

    await app.pressControl(home.problem);
    await app.pickFile(problem.choosePhoto, UNSUPPORTED_PHOTO_PATH);
    await app.getControl(problem.removePhoto).waitFor();
    await app.pressControl(problem.send);
    await app.captureScreen('caretaker-problems-rejected', problem.states.rejected);
    await app.goBack();
    await app.captureScreen('caretaker-home-rejected', sync.rejected);
    await app.pressControl(caretaker.account.title);
    await app.pressControl(app.text.navigation.menu.LeaveBuilding);
    await app.captureScreen('caretaker-leave-unsent', caretaker.account.leaveWithUnsent);
    await app.pressControl(common.cancel);

    await app.pressControl(home.problem);
    await app.pressControl(problem.listTitle);
    await app.pressControl(sync.rejected);
    await app.pressControl(common.delete);
    await app.getText(caretaker.queue.deleteMessage).waitFor();
    await app.pressControl(common.delete);
    await app.goBack();
    await app.captureScreen('caretaker-problems-empty', problem.emptyTitle);
  });
});
