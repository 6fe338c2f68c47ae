import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { MessageState } from '../../components/states/MessageState';

export function EmptyConcerts(): ReactNode {
  const navigation = useNavigation();
  return (
    <MessageState title="No concerts yet" message="Start with the last one you went to.">
      <Button label="Add a concert" icon={Plus} onPress={() => navigation.navigate('EventEditor')} />
    </MessageState>
  );
}
