import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColor, type ColorName } from '../theme';

export function Spinner({ color = 'textSecondary' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-label="In progress" color={useColor(color)} />;
}
