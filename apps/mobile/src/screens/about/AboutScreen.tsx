import Building from 'lucide-react-native/icons/building';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../components/art/CoverArt';
import { RowCard } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { Banner, type BannerProps } from '../../components/states/Banner';
import { AppText } from '../../components/text/AppText';
import { layoutStyles, spacing } from '../../components/theme';
import { BRAND_COVER } from '../../domain/coverArt';

const PRIVACY_NOTES: BannerProps[] = [
  { icon: EyeOff, title: 'Nobody is watching', message: 'The app has no ads, no analytics and no tracking.' },
  {
    icon: Smartphone,
    title: 'Your log is on your phone',
    message: 'Without an account, the app sends us nothing. Your phone’s own backup includes your concerts.',
  },
  {
    icon: Images,
    title: 'Your photo library stays private',
    message:
      'Photos are matched on this phone. Those photos, where you took them and your own position never reach us.',
  },
  {
    icon: RefreshCw,
    title: 'An account is only for sync',
    message:
      'If you sign in, we store your email address, your concerts and the photos you add by hand. Deleting the account removes them all.',
  },
  {
    icon: Globe,
    title: 'What Apple or Google sees',
    message: 'They supply the maps, answer “Search the map” and handle the purchase.',
  },
];

const CREDITS: BannerProps[] = [
  {
    icon: Building,
    title: 'Cities',
    message: 'From GeoNames (geonames.org), under CC BY 4.0. The data has been filtered and modified.',
  },
  {
    icon: MapPin,
    title: 'Venues',
    message: 'From a model-written list of well-known venues and, where included, from Wikidata (CC0).',
  },
  {
    icon: Type,
    title: 'Type and icons',
    message: 'Bricolage Grotesque, under the SIL Open Font License. Lucide, under the ISC License.',
  },
];

export function AboutScreen(): ReactNode {
  return (
    <ScrollScreen>
      <View style={[layoutStyles.centered, styles.brand]}>
        <View style={styles.icon}>
          <CoverArt design={BRAND_COVER} />
        </View>
        <AppText variant="section">Concert History</AppText>
      </View>
      <Section title="Privacy">
        <RowCard>
          {PRIVACY_NOTES.map((note) => (
            <Banner key={note.title} {...note} />
          ))}
        </RowCard>
      </Section>
      <Section title="Credits">
        <RowCard>
          {CREDITS.map((credit) => (
            <Banner key={credit.title} {...credit} />
          ))}
        </RowCard>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { gap: spacing.sm, paddingTop: spacing.sm },
  icon: { width: 80, height: 80, borderRadius: 18, overflow: 'hidden' },
});
