import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';
import { TextButton, type TextButtonProps } from '../controls/TextButton';
import { HeaderItems } from './HeaderItems';

interface SheetHeaderProps {
  title: string;
  dismissLabel?: string;
  action?: Pick<TextButtonProps, 'label' | 'onPress' | 'isDisabled'>;
}

/** The native header has a fixed height. */
const MAX_HEADER_TEXT_SCALE = 1.3;

export function HeaderButton(props: TextButtonProps): ReactNode {
  return (
    <HeaderItems>
      <TextButton variant="headline" maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE} {...props} />
    </HeaderItems>
  );
}

/** Configures the native header of a modal sheet. */
export function SheetHeader({ title, dismissLabel = 'Cancel', action }: SheetHeaderProps): ReactNode {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: () => (
        <HeaderButton
          label={dismissLabel}
          variant="body"
          color="textSecondary"
          onPress={() => navigation.goBack()}
        />
      ),
      headerRight: action && (() => <HeaderButton {...action} />),
    } satisfies NativeStackNavigationOptions);
  }, [navigation, title, dismissLabel, action]);

  return null;
}
