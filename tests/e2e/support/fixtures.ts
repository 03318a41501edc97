import { test as base, expect, type BrowserContextOptions, type Page } from "@playwright/test";
import { createApiCaller, type CallApi } from "@ski/shared";
import { randomUUID } from "node:crypto";

export { expect };

const PASSWORD = "a long test password";

/** Every journey also proves that nothing crashed and that no other host was asked for anything. */
function watch(page: Page, baseURL: string, problems: string[]) {
  page.on("pageerror", (error) => problems.push(`Uncaught: ${error.message}`));
  // The app checks what it sends, so a read that the server calls invalid is the app's fault.
  page.on("response", (response) => {
    if (response.status() === 422 && response.request().method() === "GET")
      problems.push(`Invalid ${response.url()}`);
  });
  page.on("request", (request) => {
    const url = request.url();
    if (/^(https?|wss?):/.test(url) && !url.startsWith(`${baseURL}/`))
      problems.push(`Asked ${url}`);
  });
}

export const test = base.extend<{
  /** Another phone, with nothing stored. */
  newPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** The API as a guest. */
  api: CallApi;
  /** A new account, with `call` to use the API in its name. */
  newSkier: (displayName?: string) => Promise<Skier>;
}>({
  newPhone: async ({ browser, baseURL }, use) => {
    const problems: string[] = [];
    const pages: Page[] = [];
    await use(async (options) => {
      const page = await (await browser.newContext(options)).newPage();
      watch(page, baseURL, problems);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems).toEqual([]);
  },

  page: async ({ page, baseURL }, use) => {
    const problems: string[] = [];
    watch(page, baseURL, problems);
    await use(page);
    expect(problems).toEqual([]);
  },

  api: async ({ baseURL }, use) => use(createApiCaller(baseURL)),

  newSkier: async ({ api }, use) => use((displayName) => signUp(api, displayName)),
});

async function signUp(api: CallApi, displayName?: string) {
  const username = `test-${randomUUID().slice(0, 8)}`;
  const body = { username, password: PASSWORD, displayName: displayName ?? `Skier ${username}` };
  const { token, user } = await api("signUp", { body });
  const call: CallApi = (name, input) => api(name, input, { token });
  return { ...user, user, token, password: PASSWORD, call };
}

export type Skier = Awaited<ReturnType<typeof signUp>>;

/** Opens the app already signed in, for journeys that are not about signing in. */
export async function openAs(page: Page, { user, token }: Skier, path = "/") {
  await page.goto("/api/health");
  await page.evaluate(
    ([user, token]) => {
      localStorage.setItem("account", JSON.stringify({ format: 1, user, expired: false }));
      localStorage.setItem("token", JSON.stringify({ userId: user.id, token }));
    },
    [user, token] as const,
  );
  await page.goto(path);
}
