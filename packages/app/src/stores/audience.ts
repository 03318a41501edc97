import type { Person } from "@ski/shared";
import { useState } from "react";
import { useNewFollowers } from "@/queries/people";
import { createStoredState } from "./storedState";

/** As many names as fit beside the Share button. Nobody is let in without being named there. */
const NAMED_BY_DEFAULT = 3;

/** Someone who was left out once stays left out, until they are ticked. */
const useLeftOut = createStoredState("left-out-followers", { ids: [] as string[] });

/** The new followers, and which of them sharing will confirm. */
export function useAudience() {
  const waiting = useNewFollowers();
  const leftOut = useLeftOut().ids;
  const [ticked, setTicked] = useState<string[]>([]);
  const isLetIn = ({ id }: Person, index: number) =>
    ticked.includes(id) || (index < NAMED_BY_DEFAULT && !leftOut.includes(id));

  function choose({ id }: Person, letIn: boolean) {
    const withChoice = (ids: string[], belongs: boolean) => ({
      ids: [...ids.filter((other) => other !== id), ...(belongs ? [id] : [])],
    });
    setTicked(withChoice(ticked, letIn).ids);
    useLeftOut.setState(withChoice(leftOut, !letIn));
  }
  return { waiting, letIn: waiting.filter(isLetIn), choose };
}

export type Audience = ReturnType<typeof useAudience>;
