import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];
/** A person's pace, so that consecutive taps are not taken for a double tap. */
const TAP_INTERVAL_MS = 450;
/** Chromium's own reports of failed requests, which the offline and error cases cause. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
/** Paper and the toast library ask for the native animation driver, which a browser lacks. */
const LIBRARY_WARNING_PATTERN = /^Animated: `useNativeDriver` is not supported/;
const COLOR_TRANSITION_MS = 300;

function isUnexpectedMessage(message) {
  if (message.type() === 'error') return !NETWORK_ERROR_PATTERN.test(message.text());
  return message.type() === 'warning' && !LIBRARY_WARNING_PATTERN.test(message.text());
}

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // Media query listeners run at the start of the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(COLOR_TRANSITION_MS);
}

async function findSeriousViolations(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
}

/** The dev entry in a browser context of its own, with the actions of a person holding it. */
export async function createPhone(browser, apiUrl, testInfo) {
  const context = await browser.newContext();
  // The script also runs in Chromium's PDF frame, which has no localStorage.
  await context.addInitScript((url) => localStorage?.setItem('dev.apiUrl', url), apiUrl);
  // Detaches Metro's sockets, so that neither a saved file nor going offline reloads the page.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const page = await context.newPage();
  const unexpectedLogs = [];
  page.on('pageerror', (error) => unexpectedLogs.push(error.stack));
  page.on('console', (message) => {
    if (isUnexpectedMessage(message)) unexpectedLogs.push(message.text());
  });
  await page.goto('/', { timeout: testInfo.timeout });

  const phone = {
    page,
    unexpectedLogs,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    setOffline: (isOffline) => context.setOffline(isOffline),

    /** Taps the first match in the top-most modal, or on the screen when none is open. */
    async tap(name) {
      const modals = page.locator('[aria-modal=true]');
      const scope = (await modals.count()) > 0 ? modals.last() : page;
      const controls = CONTROL_ROLES.map((role) => scope.getByRole(role, { name, exact: true }));
      await controls
        .reduce((union, control) => union.or(control))
        .first()
        .click();
      await page.waitForTimeout(TAP_INTERVAL_MS);
    },

    fill: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),

    async signIn({ email, password }) {
      await phone.fill('Email', email);
      await phone.fill('Password', password);
      await phone.tap('Sign in');
      await expect(page).not.toHaveURL(/sign-in/);
    },

    async drawSignature() {
      const { x, y } = await page.getByLabel('Signature pad').boundingBox();
      await page.mouse.move(x + 40, y + 200);
      await page.mouse.down();
      for (let step = 0; step < 24; step++) {
        await page.mouse.move(x + 40 + step * 10, y + 200 - Math.sin(step) * (60 - 2 * step));
      }
      await page.mouse.up();
    },

    /**
     * Saves screenshots/light/<name>.png and screenshots/dark/<name>.png, and checks the screen's
     * accessibility. The small project saves screenshots/small/<name>.png only.
     */
    async captureScreen(name) {
      const saveScreenshot = (variant) =>
        page.screenshot({ path: `screenshots/${variant}/${name}.png`, animations: 'disabled' });
      await page.mouse.move(0, 0);
      await page.waitForTimeout(TAP_INTERVAL_MS);
      if (testInfo.project.name === 'screenshots-small') {
        await saveScreenshot('small');
        return;
      }
      await saveScreenshot('light');
      await setColorScheme(page, 'dark');
      await saveScreenshot('dark');
      const darkViolations = await findSeriousViolations(
        new AxeBuilder({ page }).withRules('color-contrast'),
      );
      await setColorScheme(page, 'light');
      const lightViolations = await findSeriousViolations(new AxeBuilder({ page }));
      expect.soft([...lightViolations, ...darkViolations], `Accessibility of ${name}`).toEqual([]);
    },
  };
  return phone;
}
