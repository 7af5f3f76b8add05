import path from 'node:path';
import { TEST_PHOTO_PATH } from '../../dev/testing/testFiles';
import { test } from '../support/fixtures';
import type { PreviewPage } from '../support/PreviewPage';

const UNSUPPORTED_PHOTO_PATH = path.join(__dirname, '../../assets/logo.svg');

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
  await app.goBack();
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
  await app.pickFile(problem.takePhoto, UNSUPPORTED_PHOTO_PATH);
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
});

test('caretaker activity', async ({ app }) => {
  const { activity, caretaker, navigation } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.pressControl(navigation.menu.CaretakerActivity);
  await app.captureScreen('activity-jobs', activity.notMarked);
  await app.pressControl(caretaker.home.visitors, 'radio');
  await app.captureScreen('activity-visitors', 'Amazon');
  await app.goBack();
  await app.pressControl(navigation.menu.MyVisitors);
  await app.captureScreen('activity-my-visitors', 'Amazon');
  await app.goBack();

  await app.pressControl(navigation.menu.BuildingPicker);
  await app.pressControl('Sai Enclave');
  await app.openTab('More');
  await app.pressControl(navigation.menu.CaretakerActivity);
  await app.captureScreen('activity-jobs-empty', activity.noJobs);
  await app.pressControl(caretaker.home.visitors, 'radio');
  await app.captureScreen('activity-visitors-empty', activity.noVisitors.title);
});
