import { reportsListedSince, type Account, type ConditionReport } from "@ski/shared";
import { isShownTo, type OutboxItem } from "../outbox/createOutbox";
import { isJustSent, type ReportedTrail, type SentReport } from "./createOwnReports";

export interface ReportRow {
  report: ConditionReport;
  isOwn: boolean;
  /** Its place in the outbox, or "synced" for a while after it has left it. */
  delivery?: OutboxItem<"report"> | "synced";
}

interface Sources {
  trail: ReportedTrail;
  user: Account | null;
  now: number;
  /** The trail's reports in the server's order, perhaps from days ago. */
  listed: ConditionReport[];
  sent: SentReport[];
  unsent: OutboxItem<"report">[];
}

const UNOBSERVED = { rating: null, surface: null, snowDepthCm: null, glide: null, comment: null };

function unsentRow(item: OutboxItem<"report">, { trail, user }: Sources): ReportRow {
  const { guestKey, ...body } = item.write.body;
  const author = item.authorId === null ? null : user;
  const report = {
    ...UNOBSERVED,
    ...body,
    authorId: item.authorId,
    authorName: author?.displayName ?? null,
    isOfficial: author?.facilityIds.includes(trail.facilityId) ?? false,
  };
  return { report, isOwn: true, delivery: item };
}

/** What this phone has just saved or has yet to send, newest first, and then the server's list. */
export function reportRows(sources: Sources): ReportRow[] {
  const { trail, user, now, listed, unsent } = sources;
  const userId = user?.id ?? null;
  const sent = sources.sent.filter(
    ({ report }) => report.trailId === trail.id && isShownTo(userId, report),
  );
  const pinned = [
    ...sent
      .filter((record) => isJustSent(record, now))
      .map(({ report }): ReportRow => ({ report, isOwn: true, delivery: "synced" })),
    ...unsent.map((item) => unsentRow(item, sources)),
  ].sort((a, b) => Date.parse(b.report.createdAt) - Date.parse(a.report.createdAt));

  const sentIds = new Set(sent.map(({ report }) => report.id));
  const since = reportsListedSince(now).getTime();
  const others = listed
    .filter(({ createdAt }) => Date.parse(createdAt) >= since)
    .map((report) => ({ report, isOwn: sentIds.has(report.id) || report.authorId === user?.id }));

  const rows = new Map<string, ReportRow>();
  for (const row of [...pinned, ...others]) {
    if (!rows.has(row.report.id)) rows.set(row.report.id, row);
  }
  return [...rows.values()];
}
