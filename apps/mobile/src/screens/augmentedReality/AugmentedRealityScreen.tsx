import Camera from 'lucide-react-native/icons/camera';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { getMapVenues } from '../../domain/map/locatedVenues';
import { useArAccess, useRequestArAccess, type ArDevice } from '../../hooks/ar/arAccess';
import { useCatalog } from '../../hooks/records/catalog';
import { useDependencies } from '../../hooks/useDependencies';
import { AccessState } from './AccessState';
import { ArScene } from './ArScene';

const PERMISSION_TEXTS = {
  camera: {
    icon: Camera,
    requestTitle: 'See your venues around you',
    deniedTitle: 'Camera access is off',
    message: 'Labels appear over the camera’s view. Nothing is recorded.',
  },
  location: {
    icon: LocateFixed,
    requestTitle: 'Where are you standing?',
    deniedTitle: 'Location access is off',
    message: 'Your position gives each venue its direction and distance. It never leaves your phone.',
  },
};

function PermissionState({ device, isDenied }: { device: ArDevice; isDenied: boolean }): ReactNode {
  const { externalLinks } = useDependencies();
  const requestAccess = useRequestArAccess();
  const { icon, requestTitle, deniedTitle, message } = PERMISSION_TEXTS[device];
  return (
    <AccessState icon={icon} title={isDenied ? deniedTitle : requestTitle} message={message}>
      {isDenied ? (
        <Button label="Open Settings" onPress={() => void externalLinks.openAppSettings()} />
      ) : (
        <Button
          label="Continue"
          isDisabled={requestAccess.isPending}
          onPress={() => requestAccess.mutate(device)}
        />
      )}
    </AccessState>
  );
}

export function AugmentedRealityScreen(): ReactNode {
  const { data: access, isError, refetch } = useArAccess();
  const catalog = useCatalog().data;
  const [attemptCount, setAttemptCount] = useState(0);

  function restartScene(): void {
    void refetch();
    setAttemptCount(attemptCount + 1);
  }

  if (isError || access?.status === 'locationDisabled') {
    return (
      <AccessState
        icon={LocateOff}
        title="Location services are off"
        message="Turn on Location in your phone’s settings, then come back."
      >
        <Button label="Try again" onPress={restartScene} />
      </AccessState>
    );
  }
  if (!access || !catalog) return <MediaScreen>{null}</MediaScreen>;
  if (access.status !== 'granted')
    return <PermissionState device={access.device} isDenied={access.status === 'denied'} />;
  return <ArScene key={attemptCount} groups={getMapVenues(catalog).located} onRetry={restartScene} />;
}
