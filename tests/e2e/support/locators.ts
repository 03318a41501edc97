// Screens behind the current one stay in the page, hidden, so things are looked up among the visible.
import type { Page } from "@playwright/test";

type Name = string | RegExp;
const VISIBLE = { visible: true };

export const shown = (page: Page, text: Name) => page.getByText(text).filter(VISIBLE);

export const button = (page: Page, name: Name) =>
  page.getByRole("button", { name, exact: true }).filter(VISIBLE);

/** For a row, whose name goes on with its details. */
export const buttonWith = (page: Page, name: Name) => page.getByRole("button", { name });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter(VISIBLE);

/** The last is in the sheet, when one is open. */
export const chip = (page: Page, name: string) =>
  page.getByRole("radio", { name, exact: true }).filter(VISIBLE).last();

export const byTestId = (page: Page, testId: string) => page.getByTestId(testId).filter(VISIBLE);

export const dialog = (page: Page) => page.getByRole("alertdialog");

export const answer = (page: Page, name: string) =>
  dialog(page).getByRole("button", { name, exact: true }).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name, exact: true }).click();
