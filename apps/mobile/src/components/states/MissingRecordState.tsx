import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { MessageState } from './MessageState';

/** For a screen whose record was deleted or merged while the screen was in the stack. */
export function MissingRecordState({ noun }: { noun: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <MessageState
      icon={SearchX}
      title={`This ${noun} is gone`}
      message="It was deleted or changed, here or on another device."
    >
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </MessageState>
  );
}
