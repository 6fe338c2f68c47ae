import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../controls/Button';

export function AddEventButton(): ReactNode {
  const navigation = useNavigation();
  return <Button label="Add a concert" icon={Plus} onPress={() => navigation.navigate('EventEditor')} />;
}
