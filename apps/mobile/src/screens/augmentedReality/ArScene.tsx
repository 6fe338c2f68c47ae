import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { MediaCaption, MediaScreen } from '../../components/layout/MediaScreen';
import { AR_RANGE_KM, findNearbyVenues } from '../../domain/ar/nearbyVenues';
import type { LocatedVenueGroup } from '../../domain/map/locatedVenues';
import { useCompass } from '../../hooks/ar/useCompass';
import { usePosition } from '../../hooks/ar/usePosition';
import { useIsScreenVisible } from '../../hooks/device/useIsScreenVisible';
import { useDependencies, useFormatter } from '../../hooks/useDependencies';
import { CompassStrip } from './CompassStrip';
import { LabelLayer } from './LabelLayer';

const COMPASS_NOTICES = {
  starting: 'Starting the compass…',
  ready: null,
  uncalibrated: 'The compass needs calibrating. Move your phone in a figure of eight.',
  unavailable: 'This phone has no working compass, so open the list to see directions.',
};

export function ArScene({
  groups,
  onRetry,
}: {
  groups: LocatedVenueGroup[];
  onRetry: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const { camera } = useDependencies();
  const { formatCount } = useFormatter();
  const isVisible = useIsScreenVisible();
  const position = usePosition(isVisible);
  const compass = useCompass(isVisible);
  const venues = useMemo(
    () => (typeof position === 'string' ? [] : findNearbyVenues(groups, position)),
    [groups, position],
  );
  const hasHeading = compass.status === 'ready' || compass.status === 'uncalibrated';
  const compassNotice = COMPASS_NOTICES[compass.status];

  function renderStatus(): ReactNode {
    if (position === 'searching') return <MediaCaption text="Finding your position…" />;
    if (position === 'failed') {
      return (
        <>
          <MediaCaption text="Couldn’t find your position. It works best outdoors." />
          <Button label="Try again" onPress={onRetry} />
        </>
      );
    }
    if (venues.length === 0) return <MediaCaption text={`No venues within ${AR_RANGE_KM} km`} />;

    const summary = `${formatCount(venues.length, 'venue')} within ${AR_RANGE_KM} km`;
    return (
      <>
        {compassNotice !== null && <MediaCaption text={compassNotice} />}
        <IconButton
          label={summary}
          caption={summary}
          icon={List}
          variant="media"
          onPress={() => navigation.navigate('NearbyVenues', { position })}
        />
      </>
    );
  }

  return (
    <MediaScreen topBar={hasHeading && <CompassStrip compass={compass} />} bottomBar={renderStatus()}>
      {isVisible && <camera.Preview />}
      {hasHeading && <LabelLayer venues={venues} compass={compass} />}
    </MediaScreen>
  );
}
