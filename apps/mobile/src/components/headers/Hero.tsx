import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getCoverDesign } from '../../domain/coverArt';
import { Cover } from '../art/Cover';
import { AppText } from '../text/AppText';
import { fixedColors, layoutStyles, spacing } from '../theme';

interface HeroProps {
  title: string;
  overline?: string | null;
  subtitle?: string | null;
  photoUri?: string;
}

const { mediaBackground } = fixedColors;
const SCRIM_COLORS = [
  `${mediaBackground}66`,
  `${mediaBackground}00`,
  `${mediaBackground}B3`,
  mediaBackground,
] as const;
const LONG_TITLE_LENGTH = 40;
const ART_HEIGHT = 170;

export function getTitleVariant(title: string): 'title' | 'section' {
  return title.length > LONG_TITLE_LENGTH ? 'section' : 'title';
}

export function Hero({ title, overline, subtitle, photoUri }: HeroProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + ART_HEIGHT }]}>
      <Cover name={title} photoUri={photoUri} style={layoutStyles.passiveOverlay} />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={[0, 0.3, 0.72, 1]}
        style={layoutStyles.passiveOverlay}
      />
      {overline ? (
        <AppText variant="overline" numberOfLines={2} style={{ color: getCoverDesign(title).palette.light }}>
          {overline}
        </AppText>
      ) : null}
      <AppText role="heading" variant={getTitleVariant(title)} color="onMedia">
        {title}
      </AppText>
      {subtitle ? (
        <AppText color="onMediaSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 300, justifyContent: 'flex-end', padding: spacing.lg, backgroundColor: mediaBackground },
});
