import { createContext, use } from 'react';
import type { View } from 'react-native';

export type ScrollIntoView = (view: View) => void;

export const ScrollIntoViewContext = createContext<ScrollIntoView>(() => undefined);

/** Returns a function that scrolls the enclosing `ScrollContent` down until `view` is visible. */
export function useScrollIntoView(): ScrollIntoView {
  return use(ScrollIntoViewContext);
}
