import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";

const MIN_TOUCH_TARGET = 48;
const CONTROL_SELECTOR =
  "input, textarea, button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]";
const TRANSITION_MS = 300;
const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1280, height: 800 },
];
const COLOR_SCHEMES = ["dark", "light"] as const;
const AUDITED_VARIANTS = [
  { viewport: { width: 1280, height: 800 }, colorScheme: "light" },
  { viewport: { width: 360, height: 740 }, colorScheme: "dark" },
  { viewport: { width: 360, height: 740 }, colorScheme: "light" },
] as const;
/** Limits a run to some variants, as in `SCREENSHOT_VARIANTS="360.*light"`. */
const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? "");

/** The `screenshots` project saves the current screen in every size and theme. `browser` audits it. */
export function inspectScreen(page: Page, name: string) {
  const inspect = test.info().project.name === "screenshots" ? saveScreenshots : auditScreen;
  return inspect(page, name);
}

async function saveScreenshots(page: Page, name: string) {
  const outputDirectory = path.join(path.dirname(test.info().config.configFile!), "../screenshots");
  const initialViewport = page.viewportSize()!;
  for (const viewport of VIEWPORTS) {
    for (const colorScheme of COLOR_SCHEMES) {
      const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;
      if (!VARIANT_PATTERN.test(variant)) continue;
      await page.setViewportSize(viewport);
      await applyColorScheme(page, colorScheme);
      await page.screenshot({ path: path.join(outputDirectory, variant, `${name}.png`) });
    }
  }
  await page.setViewportSize(initialViewport);
}

async function auditScreen(page: Page, name: string) {
  const initialViewport = page.viewportSize()!;
  for (const { viewport, colorScheme } of AUDITED_VARIANTS) {
    await page.setViewportSize(viewport);
    await applyColorScheme(page, colorScheme);
    const subject = `${name}, ${viewport.width} wide, ${colorScheme}`;
    expect.soft(await listSeriousViolations(page), `axe on ${subject}`).toEqual([]);
    expect.soft(await listSmallTouchTargets(page), `touch targets on ${subject}`).toEqual([]);
  }
  await page.setViewportSize(initialViewport);
}

async function applyColorScheme(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(TRANSITION_MS);
  await expect(page.getByTestId("loading-state").filter({ visible: true })).toHaveCount(0);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTouchTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const isSmall = Math.round(Math.min(width, height)) < minSize;
          return isSmall
            ? [`${control.ariaLabel ?? control.textContent}: ${width} × ${height}`]
            : [];
        }),
      MIN_TOUCH_TARGET,
    );
}
