import { SECOND_MS } from '@copriti/core/time';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '@/components/Toast';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 4 * SECOND_MS;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && <Toast key={message} message={message} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
