import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import type { TestServer } from '../../dev/testing/startTestServer';
import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { RESOURCES } from '../../src/shared/i18n/resources';
import type { Language } from '../../src/shared/infrastructure/api/generated';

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

  /** Waits for `expectedText`, saves a screenshot, and fails on a serious accessibility violation. */
  async captureScreen(name: string, expectedText: string, { isLoading = false } = {}) {
    await expect(this.getText(expectedText)).toBeVisible();
    if (!isLoading) {
      await expect(this.getControl(this.text.common.loading, 'progressbar')).toBeHidden();
    }
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });

    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .disableRules('scrollable-region-focusable')
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    expect.soft(seriousViolations, `Accessibility violations on ${name}`).toEqual([]);
  }
}
