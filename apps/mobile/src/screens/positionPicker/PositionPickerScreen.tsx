import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { SheetHeader } from '../../components/headers/SheetHeader';
import { MeasuredView } from '../../components/layout/MeasuredView';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { PositionDot } from '../../components/map/PositionDot';
import { AppText } from '../../components/text/AppText';
import { layoutStyles } from '../../components/theme';
import { useDependencies } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes/routeParameters';

/** Below this zoom the map shows no streets, so the position counts as approximate. */
const MIN_EXACT_ZOOM = 13;

export function PositionPickerScreen({ navigation, route }: ScreenProps<'PositionPicker'>): ReactNode {
  const { initialViewport } = route.params;
  const { maps } = useDependencies();
  const [viewport, setViewport] = useState(initialViewport);
  const isExact = viewport.zoom >= MIN_EXACT_ZOOM;

  function confirmPosition(): void {
    const selection = { position: viewport.center, precision: isExact ? 'exact' : 'city' } as const;
    navigation.popTo('VenueEditor', { venue: route.params.venue, selection });
  }

  return (
    <>
      <SheetHeader title="Position" />
      <MeasuredView style={layoutStyles.fill}>
        {(size) => (
          <>
            {maps && (
              <maps.MapView
                size={size}
                initialViewport={initialViewport}
                isInteractive
                onViewportChange={setViewport}
              />
            )}
            <PositionDot isApproximate={!isExact} />
          </>
        )}
      </MeasuredView>
      <ScreenFooter>
        <AppText variant="detail" color="textSecondary" align="center">
          Zoom in and move the venue under the marker.
        </AppText>
        <Button
          label={isExact ? 'Use this position' : 'Use as approximate position'}
          onPress={confirmPosition}
        />
      </ScreenFooter>
    </>
  );
}
