import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../theme';

/** The buttons on one side of a native header. */
export function HeaderItems({ children }: { children: ReactNode }): ReactNode {
  return (
    <View testID="header-items" style={layoutStyles.row}>
      {children}
    </View>
  );
}
