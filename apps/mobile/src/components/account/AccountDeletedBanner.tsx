import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from '../states/Banner';

export function AccountDeletedBanner({ onChoose }: { onChoose: () => void }): ReactNode {
  return (
    <Banner
      icon={CloudOff}
      iconColor="warning"
      title="This account was deleted"
      message="Your concerts are still on this phone, but no longer sync."
      action={{ label: 'Keep or erase them', onPress: onChoose }}
    />
  );
}
