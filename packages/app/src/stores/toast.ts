import { create } from "zustand";
import { explainError } from "@/strings/errors";

interface Toast {
  text: string;
  isError: boolean;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (text: string): void =>
  useToast.setState({ toast: { text, isError: false } });

export const showProblem = (text: string): void =>
  useToast.setState({ toast: { text, isError: true } });

/** For `.catch`: no failure goes unsaid. */
export const showError = (error: unknown): void => showProblem(explainError(error));
