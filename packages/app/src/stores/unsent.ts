import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { credentials } from "@/services/api";
import { outbox } from "@/services/outbox";
import { isShownTo, type OutboxItem } from "@/services/outbox/createOutbox";
import type { Write, WriteKind } from "@/services/outbox/writes";

export function useOwnItems(matches: (item: OutboxItem) => boolean): OutboxItem[] {
  const userId = useStore(credentials.state, (state) => state.user?.id ?? null);
  return useStore(
    outbox.state,
    useShallow(({ items }) => items.filter((item) => isShownTo(userId, item) && matches(item))),
  );
}

/** Everything that this user has not got through, oldest first. */
export const useAllUnsent = (): OutboxItem[] => useOwnItems(() => true);

/** Unsent writes of one kind, to lay over server data. Renders again only when they change. */
export function useUnsent<Kind extends WriteKind>(
  kind: Kind,
  matches: (write: Write<Kind>) => boolean = () => true,
): OutboxItem<Kind>[] {
  const isWanted = (write: { kind: WriteKind }) =>
    write.kind === kind && matches(write as Write<Kind>);
  return useOwnItems(({ write }) => isWanted(write)) as unknown as OutboxItem<Kind>[];
}
