import type { ComponentType } from 'react';

/** A component from `lucide-react-native/icons/NAME`. */
export type Icon = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
}>;
