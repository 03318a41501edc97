import { isFinalRefusal, type ErrorCode } from "@ski/shared";
import { createStore } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/types";
import type { Credentials } from "../account/createCredentials";
import type { ReplyTo, Senders } from "./senders";
import { mustFollow, subjectOf, type Write, type WriteKind } from "./writes";

const PREFIX = "outbox:";
/** After this many failures in a round the network is the problem, not the items. */
const FAILURES_PER_ROUND = 3;

export interface OutboxItem<Kind extends WriteKind = WriteKind> {
  format: 1;
  id: string;
  order: number;
  /** Null for a guest's write, which is sent as a guest's even after signing in. */
  authorId: string | null;
  createdAt: string;
  write: Write<Kind>;
  /** Set when the server has said no. The item then waits for the user. */
  refusal: ErrorCode | null;
}

interface Dependencies {
  keyValue: KeyValueStore;
  credentials: Credentials;
  senders: Senders;
  isOnline: () => boolean;
  now: () => number;
  newId: () => string;
}

type DeliveryListener<Kind extends WriteKind> = (
  write: Write<Kind>,
  reply: ReplyTo<Kind>,
) => unknown;

/** An item that replaces another takes its key, so one write to storage does both. */
const keyOf = ({ authorId, write, id }: OutboxItem) =>
  `${PREFIX}${authorId ?? "guest"}:${subjectOf(write) ?? id}`;

const inOrder = (items: OutboxItem[]) => items.sort((a, b) => a.order - b.order);

/** The queue that every write to the server passes through. */
export function createOutbox(deps: Dependencies) {
  const { keyValue, credentials, senders } = deps;
  const state = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  const items = () => state.getState().items;
  const listeners: { kind: WriteKind; listener: DeliveryListener<WriteKind> }[] = [];
  let sending: Promise<void> | null = null;
  let sendAgain = false;

  const isQueued = (item: OutboxItem) => items().includes(item);

  function swap(out: OutboxItem[], into: OutboxItem[]) {
    state.setState({ items: inOrder([...items().filter((item) => !out.includes(item)), ...into]) });
  }

  /** Shown at once, and taken back if it cannot be stored. */
  async function put(item: OutboxItem) {
    const key = keyOf(item);
    const replaced = items().filter((other) => keyOf(other) === key);
    swap(replaced, [item]);
    try {
      await keyValue.set(key, JSON.stringify(item));
    } catch (error) {
      if (isQueued(item)) swap([item], replaced);
      throw error;
    }
  }

  async function remove(item: OutboxItem) {
    if (!isQueued(item)) return;
    swap([item], []);
    await keyValue.remove(keyOf(item));
  }

  function maySend({ authorId, refusal }: OutboxItem): boolean {
    const { user, expired } = credentials.state.getState();
    return !refusal && (authorId === null || (authorId === user?.id && !expired));
  }

  async function send<Kind extends WriteKind>(item: OutboxItem<Kind>) {
    const write: Write<Kind> = item.write;
    const reply = await senders[write.kind](write, credentials.callAs(item.authorId));
    // Screens and caches now belong to someone else if the account changed meanwhile.
    if (item.authorId !== null && item.authorId !== credentials.userId()) return;
    await Promise.all(
      listeners
        .filter(({ kind }) => kind === write.kind)
        .map(({ listener }) => listener(write as Write, reply)),
    );
  }

  async function sendRound() {
    const stalled = new Set<OutboxItem>();
    let failures = 0;
    while (failures < FAILURES_PER_ROUND && deps.isOnline()) {
      const ready = items().filter((item) => maySend(item) && !stalled.has(item));
      // Uploads go last, so that a long track on a weak signal holds up no small write.
      const item = ready.find(({ write }) => write.kind !== "session") ?? ready[0];
      if (!item) return;
      if ([...stalled].some((earlier) => mustFollow(item.write, earlier.write))) {
        stalled.add(item);
        continue;
      }
      try {
        await send(item);
        await remove(item);
      } catch (error) {
        if (!isFinalRefusal(error)) {
          stalled.add(item);
          failures++;
        } else if (isQueued(item)) {
          await put({ ...item, refusal: error.code });
        }
      }
    }
  }

  async function sendRounds() {
    while (sendAgain) {
      sendAgain = false;
      // Only storage can fail here; the items stay queued for the next round.
      await sendRound().catch(() => {});
    }
    sending = null;
  }

  /** Sends what can be sent. Never rejects, and never runs twice at once. */
  function flush(): Promise<void> {
    sendAgain = true;
    return (sending ??= sendRounds());
  }

  async function retry(item: OutboxItem) {
    if (isQueued(item)) await put({ ...item, refusal: null });
    void flush();
  }

  return {
    state,
    flush,
    retry,
    remove,

    async load() {
      const stored = await keyValue.valuesUnder(PREFIX);
      state.setState({ items: inOrder(stored.map((text) => JSON.parse(text))) });
    },

    /** Resolves once the write is stored; sending follows by itself. */
    async add(write: Write, authorId = credentials.userId()) {
      await put({
        format: 1,
        id: deps.newId(),
        order: (items().at(-1)?.order ?? 0) + 1,
        authorId,
        createdAt: new Date(deps.now()).toISOString(),
        write,
        refusal: null,
      });
      void flush();
    },

    /** After signing in again, what was refused only for the old token goes out. */
    async retryAfterSignIn() {
      const userId = credentials.userId();
      await Promise.all(
        items()
          .filter((item) => item.authorId === userId && item.refusal === "not_signed_in")
          .map(retry),
      );
    },

    /** Awaited before the item leaves the queue, so that a cache can take over without a flicker. */
    onDelivered<Kind extends WriteKind>(kind: Kind, listener: DeliveryListener<Kind>) {
      listeners.push({ kind, listener: listener as unknown as DeliveryListener<WriteKind> });
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
