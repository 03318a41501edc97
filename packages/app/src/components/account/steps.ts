import type { SignedIn } from "@ski/shared";

export type Step = "signIn" | "signUp" | "recover";

export interface StepProps {
  /** Carried over from the step before, or from a sign-in that has expired. */
  username: string;
  goTo: (step: Step, username: string) => void;
  onEntered: (reply: SignedIn & { recoveryCode?: string }) => Promise<void>;
}
