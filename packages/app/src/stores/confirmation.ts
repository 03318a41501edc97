import { create } from "zustand";

interface Question {
  title: string;
  body: string;
  confirm: string;
  /** The label of the way out; "Cancel" if absent. */
  decline?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const useConfirmation = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

/** Shows a dialog with glove-sized buttons, and resolves with the answer. */
export function askToConfirm(question: Question): Promise<boolean> {
  useConfirmation.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useConfirmation.setState({ open: null });
      resolve(confirmed);
    };
    useConfirmation.setState({ open: { ...question, answer } });
  });
}
