export interface AppleButtonProps {
  isDarkTheme: boolean;
  height: number;
  cornerRadius: number;
  onPress: () => void;
}
