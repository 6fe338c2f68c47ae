import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/art/Cover';
import { IconButton } from '../../components/controls/IconButton';
import { MediaCaption, MediaScreen } from '../../components/layout/MediaScreen';
import { PositionDot } from '../../components/map/PositionDot';
import { AppText } from '../../components/text/AppText';
import { fixedColors, layoutStyles, radii, spacing } from '../../components/theme';
import { getOrbitCamera } from '../../domain/map/orbit';
import { describeVenueLocation } from '../../domain/venues/countries';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useIsScreenVisible } from '../../hooks/device/useIsScreenVisible';
import { useReduceMotion } from '../../hooks/device/useReduceMotion';
import { useDependencies } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes/routeParameters';
import type { AerialViewHandle } from '../../ports/map/maps';

export function FlyOverScreen({ route }: ScreenProps<'FlyOver'>): ReactNode {
  const { venue } = route.params;
  const { maps } = useDependencies();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReduceMotion();
  const aerialViewRef = useRef<AerialViewHandle>(null);
  const elapsedMsRef = useRef(0);
  const [isMapReady, setIsMapReady] = useState(false);
  const [isPausedByUser, setIsPausedByUser] = useState<boolean>();
  const isPaused = isPausedByUser ?? isMotionReduced;
  const isOrbiting = isMapReady && isVisible && !isPaused;

  useEffect(() => {
    if (!isOrbiting) return;
    let previousTimeMs: number | undefined;
    let frameId = requestAnimationFrame(function moveCamera(timeMs) {
      elapsedMsRef.current += timeMs - (previousTimeMs ?? timeMs);
      previousTimeMs = timeMs;
      aerialViewRef.current?.setCamera(getOrbitCamera(venue, venue.locationPrecision, elapsedMsRef.current));
      frameId = requestAnimationFrame(moveCamera);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isOrbiting, venue]);

  return (
    <MediaScreen
      bottomBar={
        <>
          {!isOnline && <MediaCaption text="You’re offline. Aerial images need a connection." />}
          <View style={[layoutStyles.row, styles.card]}>
            <Thumbnail name={venue.name} size={48} />
            <View style={layoutStyles.fill}>
              <AppText role="heading" variant="card" color="onMedia" numberOfLines={2}>
                {venue.name}
              </AppText>
              <AppText variant="detail" color="onMediaSecondary" numberOfLines={2}>
                {describeVenueLocation(venue)}
              </AppText>
            </View>
            <IconButton
              label={isPaused ? 'Play' : 'Pause'}
              icon={isPaused ? Play : Pause}
              variant="accent"
              onPress={() => setIsPausedByUser(!isPaused)}
            />
          </View>
        </>
      }
    >
      {maps && (
        <maps.AerialView
          ref={aerialViewRef}
          initialCamera={getOrbitCamera(venue, venue.locationPrecision, 0)}
          onReady={() => setIsMapReady(true)}
        />
      )}
      {venue.locationPrecision === 'exact' && <PositionDot />}
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  // The bottom margin keeps the map provider's attribution visible.
  card: {
    gap: spacing.md,
    marginBottom: spacing.xl,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: fixedColors.mediaOverlay,
  },
});
