import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export const useConfirmStore = create<{ question?: Question; answer?: (yes: boolean) => void }>(() => ({}));

/** Asks before going ahead; resolves with whether to. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmStore.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useConfirmStore.setState({ answer: undefined });
      resolve(yes);
    };
    useConfirmStore.setState({ question, answer });
  });
}

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });
