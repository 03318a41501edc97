import { screen, waitFor } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import { api, credentials } from "@/services/api";
import { renderApp } from "./support/renderApp";

const ROUTES = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !/_layout|\+not-found/.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|(index)?\.tsx$/g, "")}`);

const ids = {};

beforeAll(async () => {
  const { samples } = await api("health", {});
  await credentials.enter(await api("signIn", { body: samples.accounts[0] }));
  const [{ id, ownerId }] = (await api("getFeed", { query: {} })).items;
  const [own] = (await api("listSessionChanges", { query: {} })).items;
  Object.assign(ids, {
    trail: samples.trailId,
    person: ownerId,
    session: id,
    kudos: id,
    "my-session": own.id,
  });
});

describe.each(["signed in", "a guest"])("as %s", (who) => {
  beforeAll(() => (who === "a guest" ? credentials.leave() : undefined));

  test.each(ROUTES)("%s renders", async (route) => {
    await renderApp(route.replace("[id]", ids[route.split("/")[1]]));
    await waitFor(() => expect(screen.queryAllByLabelText("Loading").length).toBe(0));
    for (const failure of [
      "Something went wrong",
      "This could not be loaded",
      "There is nothing here",
    ]) {
      expect(screen.queryByText(failure)).toBeNull();
    }
  });
});
