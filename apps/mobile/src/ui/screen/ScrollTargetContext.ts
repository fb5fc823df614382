import { createContext } from 'react';
import type { View } from 'react-native';

/** Sets the descendant that the enclosing `ScrollArea` keeps in view, or `null` for none. */
export const ScrollTargetContext = createContext<((target: View | null) => void) | null>(null);
