import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect, test } from "./fixtures";

export const SMALL_PHONE = { width: 360, height: 640 };

/** What a phone's largest text setting does. Icons and the tab bar keep their size. Returns the undo. */
function doubleText() {
  const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")]
    .filter((node) => !node.closest("[role=tablist]"))
    .map((node) => ({
      node,
      ...(({ fontSize, lineHeight, fontFamily }) => ({ fontSize, lineHeight, fontFamily }))(
        getComputedStyle(node),
      ),
    }))
    .filter(({ fontFamily }) => !fontFamily.includes("ionicons"));
  const before = texts.map(({ node }) => node.style.cssText);
  for (const { node, fontSize, lineHeight } of texts) {
    node.style.fontSize = `${2 * parseFloat(fontSize)}px`;
    if (lineHeight !== "normal") node.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
  }
  return () => texts.forEach(({ node }, index) => (node.style.cssText = before[index]));
}

function layoutFaults() {
  const inFront = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"),
    );
  const nameOf = (node) => node.ariaLabel ?? node.textContent;
  const box = (node) => node.getBoundingClientRect();
  return [
    ...inFront("[dir=auto], input")
      .filter((node) => box(node).right > innerWidth + 1 || box(node).left < -1)
      .map((node) => `off the screen: ${nameOf(node)}`),
    ...inFront(
      "button, input, [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]",
    )
      .filter((node) => Math.min(box(node).width, box(node).height) < 44)
      .map((node) => `too small to tap: ${nameOf(node)}`),
  ];
}

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).exclude("iframe").analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)}`);
}

/** Checks the layout and access of what is on screen, and leaves a picture with the test's output. */
export async function inspect(page: Page, name: string, { largeText = false } = {}) {
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  const undo = largeText && (await page.evaluateHandle(doubleText));
  await page.screenshot({ path: test.info().outputPath(`${name}.png`), animations: "disabled" });
  expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
  if (undo) await undo.evaluate((restore) => restore());
  else expect.soft(await seriousViolations(page), name).toEqual([]);
}
