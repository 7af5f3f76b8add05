import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import type { TestServer } from '../../dev/testing/startTestServer';
import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { RESOURCES } from '../../src/shared/i18n/resources';
import type { Language } from '../../src/shared/infrastructure/api/generated';
import { findLayoutFaults } from './findLayoutFaults';

const MAX_SCREENSHOT_HEIGHT = 2_600;

type Role = Parameters<Page['getByRole']>[0];

/** Matches text that starts with `label`. A `{{placeholder}}` in it matches any value. */
function buildLabelPattern(label: string) {
  const escapedLabel = label.replace(/[.*+?^$()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedLabel.replace(/\{\{\w+\}\}/g, '.+')}`);
}

/** Operates the app in the browser preview. `text` holds the strings of the test's language. */
export class PreviewPage {
  readonly text;

  constructor(
    readonly page: Page,
    private readonly server: TestServer,
    language: Language,
  ) {
    this.text = RESOURCES[language];
  }

  /** Returns the last match, which is the one in an open sheet if there is one. */
  getControl(label: string, role: Role = 'button') {
    return this.page.getByRole(role, { name: buildLabelPattern(label) }).last();
  }

  getText(text: string) {
    return this.page.getByText(buildLabelPattern(text)).filter({ visible: true }).first();
  }

  async pressControl(label: string, role: Role = 'button') {
    await this.getControl(label, role).click();
  }

  async fillField(label: string, value: string) {
    await this.getControl(label, 'textbox').fill(value);
  }

  async openTab(tabName: keyof typeof this.text.navigation.tabs) {
    await this.pressControl(this.text.navigation.tabs[tabName], 'tab');
  }

  /** Presses a control that opens a picker, and chooses the file at `filePath`. */
  async pickFile(label: string, filePath: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControl(label);
    await (await fileChooser).setFiles(filePath);
  }

  async goBack() {
    await this.pressControl(this.text.common.back);
  }

  async requestSmsCode(phone: string): Promise<string> {
    await this.fillField(this.text.auth.phoneLabel, phone);
    await this.pressControl(this.text.auth.sendCode);
    await this.getControl(this.text.auth.codeLabel, 'textbox').waitFor();

    const response = await this.page.request.get(`${this.server.url}/dev/sms`, {
      params: { phone },
    });
    return (await response.json()).code;
  }

  async signIn(phone: string) {
    await this.fillField(this.text.auth.codeLabel, await this.requestSmsCode(phone));
  }

  async openDemoBuilding(login: keyof typeof DEMO_LOGINS) {
    await this.signIn(DEMO_LOGINS[login].phone);
    await this.pressControl('Lake View Residency');
  }

  /** Waits for `expectedText`, saves screenshots, and fails on layout or accessibility faults. */
  async captureScreen(name: string, expectedText: string, { isLoading = false } = {}) {
    await expect(this.getText(expectedText)).toBeVisible();
    if (!isLoading) {
      await expect(this.getControl(this.text.common.loading, 'progressbar')).toBeHidden();
    }
    await this.page.evaluate(() => document.fonts.ready);
    const outputDirectory = `screenshots/${test.info().project.name}`;
    await this.page.screenshot({ path: `${outputDirectory}/${name}.png` });

    expect.soft(await this.page.evaluate(findLayoutFaults), `Layout faults on ${name}`).toEqual([]);
    expect
      .soft(await this.findAccessibilityViolations(), `Accessibility violations on ${name}`)
      .toEqual([]);
    await this.captureScrollHeight(`${outputDirectory}/full/${name}.png`);
  }

  private async findAccessibilityViolations() {
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .disableRules('scrollable-region-focusable')
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  }

  /** If the screen scrolls, saves it in a viewport that is tall enough for its content. */
  private async captureScrollHeight(path: string) {
    const overflowHeight = await this.page.evaluate(() => {
      const root = document.querySelector('[aria-modal=true]') ?? document.body;
      const scrollDistances = [...root.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .filter(element => !element.closest('[aria-hidden=true]'))
        .map(element => element.scrollHeight - element.clientHeight);
      return Math.max(0, ...scrollDistances);
    });
    if (overflowHeight === 0) {
      return;
    }

    const viewport = this.page.viewportSize()!;
    const height = Math.min(viewport.height + overflowHeight, MAX_SCREENSHOT_HEIGHT);
    await this.page.setViewportSize({ ...viewport, height });
    await this.page.screenshot({ path, scale: 'css' });
    await this.page.setViewportSize(viewport);
  }
}
