import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows one toast in place of any other, and returns the function that takes it down. */
export function showToast(message: string, action?: Toast['action']): () => void {
  const toast = { message, action };
  useToast.setState({ toast });
  return () => hideToast(toast);
}

export function hideToast(toast: Toast): void {
  if (useToast.getState().toast === toast) useToast.setState({ toast: null });
}
