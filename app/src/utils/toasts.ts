import type {Tone} from '../theme/tokens';

export interface Toast {
  message: string;
  tone: Tone;
  action?: {label: string; onPress: () => void};
}

const listeners = new Set<(toast: Toast) => void>();

export function showToast(message: string, tone: Tone = 'good', action?: Toast['action']) {
  listeners.forEach(listener => listener({message, tone, action}));
}

export function onToast(listener: (toast: Toast) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
