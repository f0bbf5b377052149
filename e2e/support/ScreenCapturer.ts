import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import type { Phone } from './Phone.ts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../out/screenshots', import.meta.url));

const SQUARE_CORNERS_CSS = 'body { border-radius: 0 !important }';

const TRANSITION_DURATION_MS = 400;

/** Saves images of the phone's screen, and scans each one for accessibility violations. */
export class ScreenCapturer {
  constructor(
    private readonly page: Page,
    private readonly phone: Phone,
  ) {}

  async captureState(name: string) {
    await this.page.waitForTimeout(TRANSITION_DURATION_MS);
    await expect(
      this.page.locator('[data-testid=map-view]:not([data-idle=true]):visible'),
    ).toHaveCount(0);
    const clip = await this.page.locator('body').boundingBox();
    await this.page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.png`,
      clip,
      style: SQUARE_CORNERS_CSS,
    });
    expect.soft(await this.findSeriousViolations(), `violations in ${name}`).toEqual([]);
  }

  /** Captures the state in light and dark at 390x844, and in light at 320x568. */
  async captureVariants(name: string) {
    await this.captureState(name);
    await this.page.emulateMedia({ colorScheme: 'dark' });
    await this.captureState(`${name}.dark`);
    await this.page.emulateMedia({ colorScheme: 'light' });
    await this.phone.selectSetting('Screen', '320x568');
    await this.captureState(`${name}.small`);
    await this.phone.selectSetting('Screen', '390x844');
  }

  private async findSeriousViolations() {
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .exclude('#tools')
      .options({ resultTypes: ['violations'] })
      // A phone's screen reader scrolls a region without keyboard focus.
      .disableRules(['scrollable-region-focusable'])
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  }
}
