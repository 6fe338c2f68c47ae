import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { DateFieldProps } from '../../../apps/mobile/src/ports/system/dateField';

export function BrowserDateField({ label, value, colors, onChange }: DateFieldProps): ReactNode {
  const colorScheme = useColorScheme();
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      max="9999-12-31"
      required
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{
        height: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 22,
        font: '500 15px Roboto, system-ui',
        color: colors.text,
        background: colors.surfaceRaised,
        colorScheme,
      }}
    />
  );
}
