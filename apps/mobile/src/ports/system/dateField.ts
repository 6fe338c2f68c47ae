import type { IsoDate } from '../../domain/records';

export interface DateFieldProps {
  label: string;
  value: IsoDate;
  /** `value` in the device's locale. */
  formattedValue: string;
  colors: { accent: string; text: string; surfaceRaised: string };
  onChange: (value: IsoDate) => void;
}
