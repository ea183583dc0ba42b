import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

let lastKey = 0;

export function showToast(text, { isProblem = false } = {}) {
  lastKey += 1;
  useToast.setState({ toast: { key: lastKey, text, isProblem } });
}

export const showProblem = (error) => showToast(error.message, { isProblem: true });

export const hideToast = () => useToast.setState({ toast: null });
