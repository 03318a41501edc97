import { fireEvent, screen } from "@testing-library/react-native";
import * as feedQueries from "@/queries/feed";
import { outbox } from "@/services/outbox";
import { renderApp } from "../support/renderApp";
import {
  allLoaded,
  allSent,
  friends,
  holdReply,
  list,
  onServer,
  pullToRefresh,
  scrollToEnd,
  shareSession,
} from "./friends";

// Every render of a card, or of its buttons alone, asks this hook for the count that it shows.
const useKudos = jest.spyOn(feedQueries, "useKudos");
const renderedCards = () => [...new Set(useKudos.mock.calls.map(([{ id }]) => id))];

/** Each count that a session has shown, in order. */
const countsShown = ({ id }) =>
  useKudos.mock.results
    .filter((_, call) => useKudos.mock.calls[call][0].id === id)
    .map(({ value }) => value.kudosCount)
    .filter((count, i, all) => count !== all[i - 1]);

const tapKudos = () => fireEvent.press(screen.getAllByTestId("kudos")[0]);

async function openFeed(olderSessions = 0) {
  const world = await friends();
  for (let i = 0; i < olderSessions; i++) await shareSession(world.bjorn, `Older ${i}`, 100 + i);
  await renderApp("/feed");
  await screen.findByText("Evening laps");
  await allLoaded();
  return world;
}

test("a tap shows before the server answers, and renders one card of five", async () => {
  const { session } = await openFeed(4);
  expect(screen.getAllByTestId("feed-card")).toHaveLength(5);
  const reply = holdReply("PUT", /kudos/);
  useKudos.mockClear();

  tapKudos();
  expect(screen.getByLabelText("Take kudos back, 1 so far")).toBeOnTheScreen();
  expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
  expect(useKudos).toHaveBeenCalledTimes(1);

  await reply.answered();
  await reply.release();
  await allSent();
  await allLoaded();
  expect(renderedCards()).toEqual([session.id]);
  expect(countsShown(session)).toEqual([1]);
  expect(screen.queryByText("Waiting to send")).toBeNull();
});

test("a refresh that set out before the tap does not undo it", async () => {
  const { session } = await openFeed();
  const staleFeed = holdReply("GET", /feed/);
  await pullToRefresh();
  await staleFeed.answered();
  tapKudos();
  await allSent();
  await staleFeed.release();
  await allLoaded();
  expect(countsShown(session)).toEqual([0, 1]);
});

test("nor does a page that was loading", async () => {
  const { session } = await openFeed(21);
  const nextPage = holdReply("GET", /feed\?cursor/);
  await scrollToEnd();
  await nextPage.answered();
  tapKudos();
  await allSent();
  await nextPage.release();
  await allLoaded();
  expect(list().props.data).toHaveLength(22);
  expect(countsShown(session)).toEqual([0, 1]);
});

test("a tap whose reply is lost is not counted twice by a refresh, or by sending again", async () => {
  const { bjorn, session } = await openFeed();
  const reply = holdReply("PUT", /kudos/);
  tapKudos();
  await reply.answered();
  await reply.lose();
  await pullToRefresh();
  await allLoaded();
  expect(list().props.data[0].kudosCount).toBe(1);
  void outbox.flush();
  await allSent();
  expect(countsShown(session)).toEqual([0, 1]);
  expect((await onServer(bjorn, session)).kudosCount).toBe(1);
});

test("of rapid taps the last one wins, and the count follows the taps alone", async () => {
  const { bjorn, session } = await openFeed();
  const reply = holdReply("PUT", /kudos/);
  tapKudos();
  await reply.answered();
  for (let i = 0; i < 3; i++) tapKudos();
  await reply.release();
  await allSent();
  await allLoaded();
  expect(countsShown(session)).toEqual([0, 1, 0, 1, 0]);
  expect((await onServer(bjorn, session)).kudosCount).toBe(0);
});

test("a refused tap rolls back, with the reason on the card", async () => {
  const { anna, session } = await openFeed();
  await anna.call("signOut", {});
  tapKudos();
  expect(await screen.findByRole("button", { name: "Send again" })).toBeOnTheScreen();
  expect(screen.getByTestId("feed-card")).toHaveTextContent(/Not sent. You have been signed out/);
  expect(countsShown(session)).toEqual([0, 1, 0]);
});

test("the end of the list, reached during a refresh, still loads the next page", async () => {
  await openFeed(21);
  const refresh = holdReply("GET", /feed/);
  await pullToRefresh();
  await refresh.answered();
  await scrollToEnd();
  await refresh.release();
  await allLoaded();
  await allLoaded();
  expect(list().props.data).toHaveLength(22);
});
