import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from '../../components/forms/AppTextInput';
import { FieldError } from '../../components/forms/FieldError';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { RecordRow } from '../../components/records/RecordRow';
import { layoutStyles, spacing, useTheme } from '../../components/theme';
import { suggestArtists } from '../../domain/events/suggestions';
import type { EventFormValues } from '../../domain/forms/eventForm';
import type { Catalog } from '../../domain/records';
import { deduplicateNames, getNameKey, normalizeLine } from '../../domain/text';
import { ArtistChip } from './ArtistChip';

const EDGE_CHIP_COUNT = 4;

export function ArtistsField({ catalog }: { catalog: Catalog }): ReactNode {
  const { colors } = useTheme();
  const { control } = useFormContext<EventFormValues>();
  const { value: names, onChange: setNames } = useController({
    control,
    name: 'artistNames',
    rules: { deps: 'artistInput' },
  }).field;
  const {
    field: { ref, value: input, onChange: setInput },
    fieldState: { error },
  } = useController({ control, name: 'artistInput' });

  const typedName = normalizeLine(input);
  const suggestions = typedName !== '' || names.length === 0 ? suggestArtists(catalog, typedName, names) : [];
  const isNewName =
    typedName !== '' && !suggestions.some(({ record }) => getNameKey(record.name) === getNameKey(typedName));
  const activeBorderColor = typedName === '' ? colors.surface : colors.accent;

  // A collapsed line-up shows its start and its end, where a new artist appears.
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNames = useMemo(
    () =>
      names.filter(
        (_, index) => isExpanded || index < EDGE_CHIP_COUNT || index >= names.length - EDGE_CHIP_COUNT,
      ),
    [names, isExpanded],
  );

  // A festival has hundreds of chips, which must not render again on each keystroke.
  const chips = useMemo(
    () =>
      visibleNames.map((name, index) => (
        <ArtistChip
          key={name}
          name={name}
          isHeadliner={index === 0}
          hasHeadlinerMark={index === 0 && names.length > 1}
          onPromote={() => setNames(deduplicateNames([name, ...names]))}
          onRemove={() => setNames(names.filter((otherName) => otherName !== name))}
        />
      )),
    [names, visibleNames, setNames],
  );

  function addArtist(name: string): void {
    setNames(deduplicateNames([...names, name]));
    setInput('');
  }

  return (
    <Section
      title="Artists"
      footer={names.length > 1 ? 'Tap an artist to make them the headliner.' : undefined}
    >
      <RowCard style={[styles.card, { borderColor: error ? colors.danger : activeBorderColor }]}>
        <View>
          <View style={[layoutStyles.wrappingRow, styles.chips]}>
            {chips}
            <AppTextInput
              ref={ref}
              label="Artist"
              placeholder={names.length === 0 ? 'Who played?' : 'Add another'}
              value={input}
              onChangeText={setInput}
              onSubmitEditing={() => addArtist(input)}
              submitBehavior={typedName === '' ? 'blurAndSubmit' : 'submit'}
              returnKeyType="done"
              autoFocus={names.length === 0}
              autoCapitalize="words"
              autoCorrect={false}
              style={styles.input}
            />
          </View>
          <FieldError message={error?.message} />
        </View>
        {suggestions.map((group) => (
          <RecordRow
            key={group.record.id}
            group={group}
            query={typedName}
            trailing={null}
            onPress={() => addArtist(group.record.name)}
          />
        ))}
        {isNewName && (
          <ListRow
            icon={Plus}
            title={`Add “${typedName}” as a new artist`}
            trailing={null}
            onPress={() => addArtist(typedName)}
          />
        )}
        {visibleNames.length < names.length && (
          <ListRow
            title={`Show all ${names.length} artists`}
            titleColor="accent"
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5 },
  chips: { rowGap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  input: { flexGrow: 1, flexBasis: 110, paddingHorizontal: spacing.xs },
});
