import {
  Refusal,
  reportWindow,
  type ConditionReport,
  type ReportBody,
  type Trail,
} from "@ski/shared";
import { createStore } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/types";
import { isShownTo, type Outbox } from "../outbox/createOutbox";

const PREFIX = "report:";
/** How long a delivered report stays at the top of its list on this phone. */
const PINNED_MS = 10 * 60_000;

export type Observations = Omit<ReportBody, "id" | "trailId" | "mode" | "createdAt" | "guestKey">;
export type ReportedTrail = Pick<Trail, "id" | "name" | "kind" | "facilityId">;

export interface SentReport {
  format: 1;
  /** By this phone's clock, which the server's time on the report need not agree with. */
  tappedAt: number;
  sentAt: number;
  report: ConditionReport;
}

interface Dependencies {
  keyValue: KeyValueStore;
  outbox: Outbox;
  userId: () => string | null;
  guestKeyFor: (trailId: string) => Promise<string>;
  now: () => number;
  newId: () => string;
}

export const isJustSent = ({ sentAt }: SentReport, now: number) => now - sentAt < PINNED_MS;

/** Files this phone's condition reports, and remembers the ones that have been delivered. */
export function createOwnReports({ keyValue, outbox, userId, now, ...deps }: Dependencies) {
  const state = createStore<{ sent: SentReport[] }>(() => ({ sent: [] }));
  const sent = () => state.getState().sent;

  function isTooClose(tappedAt: number): boolean {
    const { after, before } = reportWindow(now());
    return tappedAt > after.getTime() && tappedAt < before.getTime();
  }

  function isTooSoon(trailId: string): boolean {
    const delivered = sent()
      .filter(({ report }) => report.trailId === trailId && isShownTo(userId(), report))
      .map(({ tappedAt }) => tappedAt);
    const waiting = outbox
      .unsent()
      .flatMap(({ write, refusal }) =>
        write.kind === "report" && write.body.trailId === trailId && !refusal
          ? Date.parse(write.body.createdAt)
          : [],
      );
    return [...delivered, ...waiting].some(isTooClose);
  }

  outbox.onDelivered("report", async ({ body }, report) => {
    const tappedAt = Date.parse(body.createdAt);
    const record: SentReport = { format: 1, tappedAt, sentAt: now(), report };
    await keyValue.set(PREFIX + report.id, JSON.stringify(record));
    state.setState({ sent: [...sent().filter((each) => each.report.id !== report.id), record] });
  });

  return {
    state,
    isTooSoon,

    /** The server can hand an account its reports, but only this phone knows which are a guest's. */
    async load() {
      const stored: SentReport[] = (await keyValue.valuesUnder(PREFIX)).map((text) =>
        JSON.parse(text),
      );
      const isNeeded = (record: SentReport) =>
        record.report.authorId === null || isJustSent(record, now()) || isTooClose(record.tappedAt);
      state.setState({ sent: stored.filter(isNeeded).sort((a, b) => a.tappedAt - b.tappedAt) });
      const spent = stored.filter((record) => !isNeeded(record));
      await Promise.all(spent.map(({ report }) => keyValue.remove(PREFIX + report.id)));
    },

    async save({ id: trailId, kind: mode, name }: ReportedTrail, observed: Observations) {
      const authorId = userId();
      const guestKey = authorId === null ? await deps.guestKeyFor(trailId) : undefined;
      // Nothing is awaited between this check and the queue, so a double tap files one report.
      if (isTooSoon(trailId)) throw new Refusal("report_too_soon", "Too soon");
      const createdAt = new Date(now()).toISOString();
      const body = { ...observed, id: deps.newId(), trailId, mode, createdAt, guestKey };
      await outbox.add({ kind: "report", body, trailName: name }, authorId);
    },

    sentAsGuest: (): ConditionReport[] =>
      sent()
        .map(({ report }) => report)
        .filter(({ authorId }) => authorId === null),
  };
}
