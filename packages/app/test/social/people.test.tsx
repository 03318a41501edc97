import { act, fireEvent, renderHook, screen, waitFor } from "@testing-library/react-native";
import { QueryClientProvider } from "@tanstack/react-query";
import { queryClient } from "@/queries/client";
import { useNewFollowers } from "@/queries/people";
import { credentials } from "@/services/api";
import { outbox } from "@/services/outbox";
import { loadFromPhone } from "@/services/startup";
import { renderApp } from "../support/renderApp";
import { allLoaded, allSent, follow, friends, holdReply, newSkier, pullToRefresh } from "./friends";

const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;

test("new followers are the unconfirmed ones, on every page, less those dealt with", async () => {
  const { anna, bjorn } = await friends();
  await follow(bjorn, anna);
  const fans = [];
  for (let i = 0; i < 23; i++) {
    fans.push(await newSkier(`Fan ${i}`));
    await follow(fans[i], anna, { confirmed: false });
  }
  await loadFromPhone();
  const { result } = renderHook(useNewFollowers, { wrapper });
  const named = () => result.current.map(({ id }) => id).sort();
  await waitFor(() => expect(result.current).toHaveLength(23));

  const reply = holdReply("PUT", /followers/);
  const [confirmed, removed, blocked, ...rest] = fans.map(({ user }) => user);
  await act(async () => {
    await outbox.add({ kind: "confirmFollower", person: confirmed });
    await outbox.add({ kind: "removeFollower", person: removed });
    await outbox.add({ kind: "block", person: blocked, blocked: true });
  });
  const remaining = rest.map(({ id }) => id).sort();
  expect(named()).toEqual(remaining);
  await reply.answered();
  await reply.release();
  await allSent();
  expect(named()).toEqual(remaining);

  await act(() => credentials.leave());
  expect(named()).toEqual([]);
});

test("a feed that was loading does not bring back someone who was just unfollowed", async () => {
  const { bjorn } = await friends();
  await renderApp("/feed");
  await screen.findByText("Evening laps");
  await allLoaded();
  const staleFeed = holdReply("GET", /feed/);
  await pullToRefresh();
  await staleFeed.answered();
  await act(() => outbox.add({ kind: "follow", person: bjorn.user, following: false }));
  expect(screen.queryByText("Evening laps")).toBeNull();
  await allSent();
  await staleFeed.release();
  await allLoaded();
  expect(screen.getByText("Follow skiers to see their sessions")).toBeOnTheScreen();
});

test("following someone who has blocked me is refused with the reason", async () => {
  const { anna } = await friends();
  const other = await newSkier("Other Test");
  await renderApp(`/person/${other.id}`);
  await screen.findByLabelText("Follow Other Test");
  await other.call("block", { params: { userId: anna.id } });
  fireEvent.press(screen.getByLabelText("Follow Other Test"));
  expect(await screen.findByText(/Not sent. This has been removed/)).toBeOnTheScreen();
  expect(await screen.findByText("This skier is not available")).toBeOnTheScreen();
});

test("the Feed tab's dot goes once the activity has been read", async () => {
  const { anna, bjorn } = await friends();
  await follow(bjorn, anna, { confirmed: false });
  await renderApp("/feed");
  await screen.findByLabelText("Feed, new activity");
  fireEvent.press(screen.getByLabelText("Activity, new activity"));
  await screen.findByLabelText("Confirm Björn Test");
  await allSent();
  await allLoaded();
  expect(screen.queryAllByTestId("unread-dot", { includeHiddenElements: true })).toEqual([]);
});

test("closing a report with a note in it asks first", async () => {
  const { session } = await friends();
  await renderApp(`/session/${session.id}`);
  fireEvent.press(await screen.findByLabelText("Report session"));
  fireEvent.changeText(screen.getByLabelText("Details (optional)"), "It shows my house");
  fireEvent.press(screen.getByLabelText("Close"));
  expect(screen.getByText("Discard what you have typed?")).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText("Discard"));
  expect(screen.queryByLabelText("Send report")).toBeNull();
});
