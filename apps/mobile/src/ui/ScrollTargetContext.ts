import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing `ScrollArea` to a descendant. `null` outside a `ScrollArea`. */
export const ScrollTargetContext = createContext<((target: View) => void) | null>(null);
