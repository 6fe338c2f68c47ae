import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { fixedColors, useTheme } from '../theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        // The wrapper centers the switch, which sets its own alignSelf on iOS.
        <View>
          <Switch
            aria-label={rowProps.title}
            value={value}
            onValueChange={onChange}
            trackColor={{ true: colors.accent, false: colors.textSecondary }}
            thumbColor={fixedColors.onMedia}
          />
        </View>
      }
    />
  );
}
