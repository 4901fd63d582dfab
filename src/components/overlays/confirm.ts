import { createStore } from '../../utils/store';

interface Question {
  title: string;
  message?: string;
  /** The label of the button that agrees. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export const openQuestion = createStore<
  (Question & { answer: (agreed: boolean) => void }) | null
>(null);

/** Asks, and gives whether the user agreed. */
export const confirm = (question: Question) =>
  new Promise<boolean>(resolve => {
    openQuestion.get()?.answer(false);
    openQuestion.set({
      ...question,
      answer(agreed) {
        openQuestion.set(null);
        resolve(agreed);
      },
    });
  });
