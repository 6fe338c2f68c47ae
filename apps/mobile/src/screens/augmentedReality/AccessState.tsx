import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { MessageState } from '../../components/states/MessageState';
import { layoutStyles } from '../../components/theme';

/** The screen has no header, so this state avoids the status bar and offers the way back. */
export function AccessState({ children, ...messageProps }: ComponentProps<typeof MessageState>): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[layoutStyles.fill, { paddingTop: insets.top }]}>
      <MessageState {...messageProps}>
        {children}
        <Button label="Back to the map" variant="plain" onPress={() => navigation.goBack()} />
      </MessageState>
    </View>
  );
}
