import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { Banner } from '../states/Banner';

export function RowQuotaBanner(): ReactNode {
  return (
    <Banner
      icon={CloudAlert}
      iconColor="warning"
      title="Your account is full"
      message="Your latest changes are safe on this phone. They sync once you delete enough concerts, artists, venues or photos."
    />
  );
}
