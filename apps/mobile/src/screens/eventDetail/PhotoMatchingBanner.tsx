import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Banner } from '../../components/states/Banner';
import { getDatePrecision } from '../../domain/dates';
import type { EventSummary } from '../../domain/records';
import { hasCoordinates } from '../../domain/venues/coordinates';
import { UNDELIVERED_VENUE } from '../../domain/venues/venueIdentity';
import { useExtendPhotoAccess, usePhotoAccess } from '../../hooks/photos/photos';
import { usePreferences, useUpdatePreferences } from '../../hooks/preferences';
import { useDependencies } from '../../hooks/useDependencies';

/** Says why automatic photos are missing, and offers the remedy. */
export function PhotoMatchingBanner({
  event,
  hasPhotos,
}: {
  event: EventSummary;
  hasPhotos: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { externalLinks } = useDependencies();
  const { autoPhotos, photoRadiusKm } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const access = usePhotoAccess();
  const extendAccess = useExtendPhotoAccess();

  if (event.cancelled || event.venue === UNDELIVERED_VENUE || getDatePrecision(event.date) !== 'day') {
    return (
      !hasPhotos && (
        <Banner icon={Images} title="No photos yet" message="Add the ticket, a poster or any other photo." />
      )
    );
  }
  if (!autoPhotos) {
    return (
      <Banner
        icon={ImageOff}
        iconColor="textSecondary"
        title="Automatic photos are off"
        message="You can still add photos by hand."
        action={{ label: 'Turn on', onPress: () => updatePreferences.mutate({ autoPhotos: true }) }}
      />
    );
  }
  if (access === 'denied') {
    return (
      <Banner
        icon={ImageOff}
        iconColor="warning"
        title="Photo access is off"
        message="Allow it to find this night’s photos automatically. You can still add photos by hand."
        action={{ label: 'Open Settings', onPress: () => void externalLinks.openAppSettings() }}
      />
    );
  }
  if (!hasCoordinates(event.venue)) {
    return (
      <Banner
        icon={MapPinOff}
        iconColor="warning"
        title="This venue has no position"
        message="Its city is enough to find the photos you took there."
        action={{
          label: 'Set the position',
          onPress: () => navigation.navigate('VenueEditor', { venue: event.venue }),
        }}
      />
    );
  }
  if (access === 'undetermined') {
    return (
      <Banner
        icon={Sparkles}
        title="Get that night’s photos"
        message="The app can attach the photos taken that day near the venue. They stay on your phone."
        action={{ label: 'Find my photos', onPress: () => extendAccess.mutate() }}
      />
    );
  }
  if (access === 'limited') {
    return (
      <Banner
        icon={Images}
        title="Only selected photos are searched"
        message="You gave the app access to part of your library."
        action={{ label: 'Select more photos', onPress: () => extendAccess.mutate() }}
      />
    );
  }
  return (
    !hasPhotos && (
      <Banner
        icon={Images}
        title="No photos yet"
        message={`Photos taken that day within ${photoRadiusKm} km of the venue appear here.`}
      />
    )
  );
}
