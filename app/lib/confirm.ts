import { create } from 'zustand';

interface Question {
  title: string;
  body: string;
  /** The label of the button that goes ahead. */
  action: string;
  destructive?: boolean;
}

export const useQuestion = create<{ open: (Question & { answer(yes: boolean): void }) | null }>(() => ({
  open: null,
}));

/** Asks in a sheet. Close any other sheet first: iOS shows one at a time. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ open: null });
      resolve(yes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}
