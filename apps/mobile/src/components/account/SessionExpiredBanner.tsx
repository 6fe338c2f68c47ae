import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { Banner } from '../states/Banner';

export function SessionExpiredBanner(): ReactNode {
  const navigation = useNavigation();
  return (
    <Banner
      icon={KeyRound}
      iconColor="warning"
      title="Sync is paused"
      message="Your sign-in has ended. Your changes are safe on this phone."
      action={{ label: 'Sign in again', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
