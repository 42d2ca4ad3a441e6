import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Toast, type ToastMessage } from './Toast';

export type ShowToast = (toast: ToastMessage) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows the latest toast above every screen. An open sheet covers it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return showToast;
}

/** Returns a function that shows `message` as an error toast if `task` rejects. */
export function useFailureToast(): (task: Promise<unknown>, message: string) => void {
  const showToast = useToast();
  return useCallback(
    (task, message) => {
      task.catch(() => showToast({ tone: 'error', message }));
    },
    [showToast],
  );
}
