import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

/** Renders `children` from the screen's first focus on, so the parents below a linked screen load nothing. */
export function LazyScreen({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused && children;
}
