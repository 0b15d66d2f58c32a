import AxeBuilder from "@axe-core/playwright"
import { expect, type Page, test as baseTest } from "@playwright/test"

const TRANSITION_DURATION_MS = 400

/** Gives the page a phone's status bar and home bar insets. */
export const test = baseTest.extend({
  page: async ({ page, viewport }, use) => {
    const insets = viewport.height < 700 ? { top: 20 } : { top: 47, bottom: 24 }
    const session = await page.context().newCDPSession(page)
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets })
    await use(page)
  },
})

/** Saves screenshots/<variant>/<name>.png, and fails the test on a serious axe violation. */
export async function captureScreen(page: Page, name: string) {
  const variant = test.info().project.name.replace("screenshots-", "")
  await page.evaluate(() => document.fonts.ready)
  await page.waitForTimeout(TRANSITION_DURATION_MS)
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` })

  // That rule concerns a desktop keyboard. A phone's screen reader scrolls any scroll view.
  const axe = new AxeBuilder({ page }).setLegacyMode().disableRules("scrollable-region-focusable")
  const { violations } = await axe.analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`)
  expect.soft(seriousViolations, `axe on ${name}`).toEqual([])
}
