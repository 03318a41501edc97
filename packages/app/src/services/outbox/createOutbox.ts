import { isFinalRefusal, Refusal, type ErrorCode } from "@ski/shared";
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

const isUpload = ({ write }: OutboxItem) => write.kind === "session";

/** A guest's writes belong to whoever holds the phone. */
export const isShownTo = (
  userId: string | null,
  { authorId }: Pick<OutboxItem, "authorId">,
): boolean => authorId === null || authorId === userId;

/** The queue that every write to the server passes through. */
export function createOutbox(deps: Dependencies) {
  const { keyValue, credentials, senders } = deps;
  const state = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  const items = () => state.getState().items;
  const listeners: { kind: WriteKind; listener: DeliveryListener<WriteKind> }[] = [];
  const failedTries = new WeakMap<OutboxItem, number>();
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

  /** Put back if it stays in storage, where a restart would replay it out of order. */
  async function remove(item: OutboxItem) {
    if (!isQueued(item)) return;
    const key = keyOf(item);
    swap([item], []);
    try {
      await keyValue.remove(key);
    } catch (error) {
      if (!items().some((other) => keyOf(other) === key)) swap([], [item]);
      throw error;
    }
  }

  function maySend({ authorId, refusal }: OutboxItem): boolean {
    if (authorId === null) return !refusal;
    const { user, expired } = credentials.state.getState();
    // What was refused only for an old token goes out once there is a new one.
    return authorId === user?.id && !expired && (!refusal || refusal === "not_signed_in");
  }

  const triesOf = (item: OutboxItem) => failedTries.get(item) ?? 0;

  /**
   * Uploads go last, so that a long track on a weak signal holds up no small write, and so does
   * whatever keeps failing.
   */
  function nextToSend(stalled: Set<OutboxItem>): OutboxItem | undefined {
    const queued = items().filter(maySend);
    const isHeldUp = (item: OutboxItem) =>
      queued.some((other) => other.order < item.order && mustFollow(item.write, other.write));
    return queued
      .filter((item) => !stalled.has(item))
      .sort((a, b) => Number(isUpload(a)) - Number(isUpload(b)) || triesOf(a) - triesOf(b))
      .find((item) => !isHeldUp(item));
  }

  async function send<Kind extends WriteKind>(item: OutboxItem<Kind>) {
    const write: Write<Kind> = item.write;
    const reply = await senders[write.kind](write, credentials.callAs(item.authorId));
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
      const item = nextToSend(stalled);
      if (!item) return;
      if (item.refusal) {
        await put({ ...item, refusal: null });
        continue;
      }
      try {
        await send(item);
        await remove(item);
      } catch (error) {
        if (isFinalRefusal(error)) {
          if (isQueued(item)) await put({ ...item, refusal: error.code });
          continue;
        }
        stalled.add(item);
        failedTries.set(item, triesOf(item) + 1);
        // A server that trips over one item may well take the next.
        if (!(error instanceof Refusal && error.code === "internal")) failures++;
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

    /** What the current user has not got through, oldest first. */
    unsent: (): OutboxItem[] => items().filter((item) => isShownTo(credentials.userId(), item)),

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

    /** Awaited before the item leaves the queue, so that a cache can take over without a flicker. */
    onDelivered<Kind extends WriteKind>(kind: Kind, listener: DeliveryListener<Kind>) {
      listeners.push({ kind, listener: listener as unknown as DeliveryListener<WriteKind> });
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
