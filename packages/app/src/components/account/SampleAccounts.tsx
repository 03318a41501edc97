import type { InputOf } from "@ski/shared";
import type { FC } from "react";

/** Only the web build offers sample accounts. */
export const SampleAccounts: FC<{ onChoose: (sample: InputOf<"signIn">["body"]) => void }> = () =>
  null;
