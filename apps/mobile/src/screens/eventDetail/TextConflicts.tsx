import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/controls/TextButton';
import { RowCard } from '../../components/layout/Card';
import { Banner } from '../../components/states/Banner';
import { AppText } from '../../components/text/AppText';
import { spacing } from '../../components/theme';
import type { EventSummary } from '../../domain/records';
import type { TextConflict } from '../../domain/sync/textConflicts';
import { useResolveTextConflict, useTextConflicts } from '../../hooks/account/textConflicts';

function ConflictCard({
  conflict,
  currentText,
}: {
  conflict: TextConflict;
  currentText: string | null;
}): ReactNode {
  const { mutate: resolveConflict, isPending } = useResolveTextConflict(conflict);
  const versions = [
    {
      choice: 'keepCurrent',
      title: 'Current version',
      text: currentText ?? '(empty)',
      actionLabel: 'Keep this one',
    },
    { choice: 'useOther', title: 'Other version', text: conflict.otherText, actionLabel: 'Use this one' },
  ] as const;

  return (
    <RowCard>
      <Banner
        icon={GitCompare}
        iconColor="warning"
        title={`This ${conflict.field} has two versions`}
        message="It was changed on two devices."
      />
      {versions.map(({ choice, title, text, actionLabel }) => (
        <View key={choice} style={styles.version}>
          <AppText variant="overline" color="textSecondary">
            {title}
          </AppText>
          <AppText selectable>{text}</AppText>
          <TextButton label={actionLabel} isDisabled={isPending} onPress={() => resolveConflict(choice)} />
        </View>
      ))}
      <TextButton
        label="Keep both"
        variant="bodyStrong"
        isDisabled={isPending}
        onPress={() => resolveConflict('keepBoth')}
      />
    </RowCard>
  );
}

export function TextConflicts({ event }: { event: EventSummary }): ReactNode {
  return useTextConflicts(event.id).map((conflict) => (
    <ConflictCard
      key={conflict.field + conflict.otherText}
      conflict={conflict}
      currentText={event[conflict.field]}
    />
  ));
}

const styles = StyleSheet.create({
  version: { alignItems: 'flex-start', gap: 2, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
