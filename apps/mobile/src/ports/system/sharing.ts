import type { View } from 'react-native';

/** Both methods open the share sheet, and resolve when it closes, also if the user cancels. */
export interface Sharing {
  shareCsv(fileName: string, content: string): Promise<void>;
  shareViewAsPng(fileName: string, view: View): Promise<void>;
}
