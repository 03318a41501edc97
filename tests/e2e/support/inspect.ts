import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect, test } from "./fixtures";

export const SMALL_PHONE = { width: 360, height: 640 };

/** What a phone's largest text setting does, up to each text's own cap. Returns the undo. */
function doubleText() {
  // The web drops the props that cap a text, so they are read from React's own tree.
  function scaleOf(node) {
    const link = Object.keys(node).find((key) => key.startsWith("__reactFiber"));
    for (let fiber = node[link]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 2;
  }
  const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")].map(
    (node) => {
      const { fontSize, lineHeight } = getComputedStyle(node);
      return { node, fontSize, lineHeight, before: node.style.cssText };
    },
  );
  for (const { node, fontSize, lineHeight } of texts) {
    const scale = scaleOf(node);
    node.style.fontSize = `${scale * parseFloat(fontSize)}px`;
    if (lineHeight !== "normal") node.style.lineHeight = `${scale * parseFloat(lineHeight)}px`;
  }
  return () => texts.forEach(({ node, before }) => (node.style.cssText = before));
}

function layoutFaults() {
  const inFront = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"),
    );
  const nameOf = (node) => node.ariaLabel ?? node.textContent;
  const box = (node) => node.getBoundingClientRect();
  const spillsFrom = (outer, inner) =>
    inner.left < outer.left - 1 || inner.right > outer.right + 1 || inner.bottom > outer.bottom + 1;
  return [
    ...inFront("button [dir=auto]")
      .filter((node) => spillsFrom(box(node.closest("button")), box(node)))
      .map((node) => `spills from its button: ${nameOf(node)}`),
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
