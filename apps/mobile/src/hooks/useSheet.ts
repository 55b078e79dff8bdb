import { useState } from 'react';

export interface SheetControl<Subject = void> {
  /** Spread these on the sheet. */
  props: { open: boolean; onClose: () => void };
  /** What the sheet was last opened for. It stays while the sheet slides away. */
  subject: Subject | undefined;
  show: (subject: Subject) => void;
  close: () => void;
}

export function useSheet<Subject = void>(): SheetControl<Subject> {
  const [{ open, subject }, setState] = useState<{ open: boolean; subject?: Subject }>({ open: false });
  const close = () => setState((state) => ({ ...state, open: false }));
  return {
    props: { open, onClose: close },
    subject,
    show: (next) => setState({ open: true, subject: next }),
    close,
  };
}
