import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { ContentSection } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { layoutStyles, spacing } from '../../components/theme';
import { useFormatter } from '../../hooks/useDependencies';

export function Setlist({ setlist }: { setlist: string }): ReactNode {
  const { formatCount, formatNumber } = useFormatter();
  const songs = setlist
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

  return (
    <ContentSection
      title="Setlist"
      accessory={
        <AppText variant="detail" color="textSecondary">
          {formatCount(songs.length, 'song')}
        </AppText>
      }
    >
      <Card>
        {songs.map((song, index) => (
          <View key={index} style={styles.song}>
            <AppText variant="bodyStrong" color="accent" align="right" style={styles.number}>
              {formatNumber(index + 1)}
            </AppText>
            <AppText style={layoutStyles.fill}>{song}</AppText>
          </View>
        ))}
      </Card>
    </ContentSection>
  );
}

const styles = StyleSheet.create({
  song: { flexDirection: 'row', gap: spacing.md },
  number: { minWidth: 20 },
});
