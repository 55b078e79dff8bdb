import { useRef, useState } from 'react';
import { showError } from '@/stores/toastStore';

/** Runs what a control does. While a returned promise is pending it cannot run again, and a failure is shown. */
export function useAction(action: (() => unknown) | undefined): [run: () => void, busy: boolean] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run() {
    if (running.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    result.catch(showError).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return [run, busy];
}
