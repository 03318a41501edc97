import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { keyValue } from "@/device/keyValue";
import { credentials } from "@/services/api";
import { outbox } from "@/services/outbox";
import { commentDraft } from "@/stores/commentDrafts";
import { loadStoredStates } from "@/stores/storedState";
import appConfig from "../../app.config";
import storedDrafts from "../fixtures/comment-drafts-1.json";
import { renderApp } from "../support/renderApp";
import { failNextOutboxWrite } from "../support/storage";
import {
  allLoaded,
  allSent,
  comment,
  commentsOnServer,
  friends,
  holdReply,
  newSkier,
  pullToRefresh,
} from "./friends";

const composer = () => screen.getByLabelText("Write a comment");
const send = () => fireEvent.press(screen.getByLabelText("Send comment"));

async function openSession() {
  const world = await friends();
  await renderApp(`/session/${world.session.id}`);
  await screen.findByText(/No comments yet/);
  await allLoaded();
  return world;
}

test("a link in the app's scheme opens the session, whatever the case of its id", async () => {
  const { session } = await friends();
  const listen = jest.spyOn(Linking, "addEventListener");
  await renderApp("/account");
  const url = `${appConfig.scheme}://session/${session.id.toUpperCase()}`;
  await act(() => listen.mock.lastCall[1]({ url }));
  expect(await screen.findByText("Evening laps")).toBeOnTheScreen();
});

test("the link is offered to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  const { session } = await openSession();
  fireEvent.press(screen.getByLabelText("Share link"));
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(`://session/${session.id}$`),
  });
});

test("a comment whose reply is lost shows once and counts once", async () => {
  const { bjorn, session } = await openSession();
  const reply = holdReply("POST", /comments/);
  fireEvent.changeText(composer(), "Nice laps");
  send();
  expect(screen.getByTestId("comment")).toHaveTextContent(/Nice laps.*Waiting to send/);
  await reply.answered();
  await reply.lose();
  await pullToRefresh();
  await allLoaded();
  expect(screen.getAllByText("Nice laps")).toHaveLength(1);

  void outbox.flush();
  await allSent();
  await allLoaded();
  expect(screen.getAllByText("Nice laps")).toHaveLength(1);
  expect(screen.getByLabelText("1 comment")).toBeOnTheScreen();
  expect(await commentsOnServer(bjorn, session)).toEqual(["Nice laps"]);
});

test("a thread that was loading neither drops a new comment nor brings back a deleted one", async () => {
  const { anna, session } = await openSession();
  await comment(anna, session, "First thought");
  await pullToRefresh();
  await screen.findByText("First thought");

  const staleThread = holdReply("GET", /comments/);
  await pullToRefresh();
  await staleThread.answered();
  fireEvent.press(screen.getByLabelText("Delete comment by Anna Test"));
  fireEvent.press(screen.getByRole("button", { name: "Delete" }));
  fireEvent.changeText(composer(), "Second thought");
  send();
  await act(async () => {});
  await allSent();
  await staleThread.release();
  await allLoaded();
  expect(screen.getByTestId("comment")).toHaveTextContent(/Second thought/);
  expect(screen.getByLabelText("1 comment")).toBeOnTheScreen();
});

test("a comment that cannot be stored returns to the composer, with the reason", async () => {
  await openSession();
  fireEvent.changeText(composer(), "Keep me");
  failNextOutboxWrite();
  send();
  expect(await screen.findByText(/Check that it has free storage/)).toBeOnTheScreen();
  expect(composer()).toHaveDisplayValue("Keep me");
  expect(screen.queryByTestId("comment")).toBeNull();
});

test("a follower who was removed loses the session on the next refresh", async () => {
  const { anna, bjorn } = await openSession();
  await bjorn.call("removeFollower", { params: { userId: anna.id } });
  await pullToRefresh();
  expect(await screen.findByText("This session is not available")).toBeOnTheScreen();
  expect(screen.queryByText("Evening laps")).toBeNull();
});

test("another account on the phone sees neither the session nor the draft", async () => {
  await openSession();
  fireEvent.changeText(composer(), "Private thought");
  const stranger = await newSkier("Stranger Test");
  await act(() => credentials.enter(stranger));
  expect(screen.queryByText("Evening laps")).toBeNull();
  await waitFor(() => expect(screen.getByText("This session is not available")).toBeOnTheScreen());
  expect(screen.queryByDisplayValue("Private thought")).toBeNull();
});

test("drafts in the first stored format still open", async () => {
  await keyValue.set("commentDrafts", JSON.stringify(storedDrafts));
  await loadStoredStates();
  const [{ text, ...place }] = storedDrafts.state.drafts;
  expect(commentDraft(place)).toBe(text);
});
