import Slider from '@react-native-community/slider';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Radar from 'lucide-react-native/icons/radar';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../components/theme';
import { MAX_PHOTO_RADIUS_KM, MIN_PHOTO_RADIUS_KM } from '../../domain/preferences';
import { useExtendPhotoAccess, usePhotoAccess } from '../../hooks/photos/photos';
import { usePreferences, useUpdatePreferences } from '../../hooks/preferences';
import { useDependencies } from '../../hooks/useDependencies';

/** Screen readers change the value without a slide, so it is saved after a pause instead of on release. */
const RADIUS_SAVE_DELAY_MS = 300;

function RadiusSlider(): ReactNode {
  const { colors } = useTheme();
  const { photoRadiusKm: savedRadiusKm } = usePreferences();
  const { mutate: updatePreferences } = useUpdatePreferences();
  const [initialRadiusKm] = useState(savedRadiusKm);
  const [radiusKm, setRadiusKm] = useState(savedRadiusKm);

  useEffect(() => {
    if (radiusKm === savedRadiusKm) return;
    const timeoutId = setTimeout(() => updatePreferences({ photoRadiusKm: radiusKm }), RADIUS_SAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [radiusKm, savedRadiusKm, updatePreferences]);

  return (
    <View>
      <ListRow icon={Radar} title="Distance from the venue" value={`${radiusKm} km`} />
      <Slider
        aria-label="Distance from the venue in kilometres"
        aria-valuemin={MIN_PHOTO_RADIUS_KM}
        aria-valuemax={MAX_PHOTO_RADIUS_KM}
        aria-valuenow={radiusKm}
        value={initialRadiusKm}
        minimumValue={MIN_PHOTO_RADIUS_KM}
        maximumValue={MAX_PHOTO_RADIUS_KM}
        step={1}
        onValueChange={setRadiusKm}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.accentMuted}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

export function PhotoSettings(): ReactNode {
  const { externalLinks } = useDependencies();
  const { autoPhotos } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const access = usePhotoAccess();
  const extendAccess = useExtendPhotoAccess();
  // A native switch snaps back unless its value changes in the same render.
  const isEnabled = updatePreferences.isPending
    ? Boolean(updatePreferences.variables.autoPhotos)
    : autoPhotos;

  return (
    <Section title="Photos">
      <RowCard>
        <SwitchRow
          icon={Images}
          title="Attach photos automatically"
          value={isEnabled}
          onChange={(value) => updatePreferences.mutate({ autoPhotos: value })}
        />
        {isEnabled && <RadiusSlider />}
        {isEnabled && (access === 'undetermined' || access === 'limited') && (
          <ListRow
            icon={Sparkles}
            title={access === 'limited' ? 'Select more photos' : 'Allow photo access'}
            subtitle="Photos are matched on this phone"
            onPress={() => extendAccess.mutate()}
          />
        )}
        {isEnabled && access === 'denied' && (
          <ListRow
            icon={ImageOff}
            title="Photo access is off"
            subtitle="Allow it in your phone’s settings"
            onPress={() => void externalLinks.openAppSettings()}
          />
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginHorizontal: spacing.lg, marginTop: -spacing.sm },
});
