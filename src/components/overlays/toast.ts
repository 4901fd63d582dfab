import { AccessibilityInfo } from 'react-native';
import { messageOf } from '../../api/errors';
import { createStore } from '../../utils/store';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const currentToast = createStore<Toast | null>(null);

/** Says briefly what came of an action. */
export function toast(message: string, options?: Omit<Toast, 'message'>) {
  currentToast.set({ message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toastError = (error: unknown) =>
  toast(messageOf(error), { isError: true });
