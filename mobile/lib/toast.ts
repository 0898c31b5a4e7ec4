import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { errorText } from './i18n/error-text';
import type { IconName } from './icon-name';

export interface Toast {
  text: string;
  title?: string;
  tone?: 'success' | 'danger' | 'accent';
  icon?: IconName;
  onPress?(): void;
}

const shownAtOnce = 3;
const shortestMs = 3_000;
const msPerLetter = 60;

export const useToasts = create<{ toasts: (Toast & { id: number })[] }>(() => ({ toasts: [] }));

let lastId = 0;

export const hideToast = (id: number): void =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));

/** Returns the id for `hideToast`. */
export function showToast(toast: Toast): number {
  const id = ++lastId;
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ text }) => text !== toast.text), { ...toast, id }].slice(-shownAtOnce),
  }));
  AccessibilityInfo.announceForAccessibility(toast.text);
  setTimeout(() => hideToast(id), Math.min(3 * shortestMs, Math.max(shortestMs, toast.text.length * msPerLetter)));
  return id;
}

export const showSuccess = (text: string): void => void showToast({ text, tone: 'success' });
export const showError = (error: unknown): void => void showToast({ text: errorText(error), tone: 'danger' });
