import { create } from 'zustand';
import { messageOf } from '@/api/errors';

export interface Toast {
  id: number;
  tone: 'good' | 'bad' | 'neutral';
  message: string;
  action?: { label: string; onPress: () => unknown };
}

const MOST_AT_ONCE = 3;
let lastId = 0;

export const useToasts = create<Toast[]>(() => []);

export function dismissToast(id: number): void {
  useToasts.setState((toasts) => toasts.filter((toast) => toast.id !== id), true);
}

export function showToast(
  message: string,
  { tone = 'good', action }: Partial<Pick<Toast, 'tone' | 'action'>> = {},
): void {
  const toast = { id: ++lastId, tone, message, action };
  const isRepeat = (other: Toast) => other.message === message && !other.action;
  useToasts.setState(
    (toasts) => [...toasts.filter((other) => !isRepeat(other)), toast].slice(-MOST_AT_ONCE),
    true,
  );
}

export const showError = (error: unknown) => showToast(messageOf(error), { tone: 'bad' });
