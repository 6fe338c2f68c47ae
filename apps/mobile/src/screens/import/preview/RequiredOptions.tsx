import Calendar from 'lucide-react-native/icons/calendar';
import Columns from 'lucide-react-native/icons/columns-3';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppTextInput } from '../../../components/forms/AppTextInput';
import { RowCard } from '../../../components/layout/Card';
import { ListRow, rowStyle } from '../../../components/layout/ListRow';
import { Section } from '../../../components/layout/Section';
import { Banner } from '../../../components/states/Banner';
import { Icon } from '../../../components/text/Icon';
import { layoutStyles } from '../../../components/theme';
import { DATE_ORDER_LABELS } from '../../../domain/import/importMessages';
import { hasArtistColumn } from '../../../domain/import/importOptions';
import { useFormatter } from '../../../hooks/useDependencies';
import type { OptionEditorProps } from './optionEditorProps';

/** The questions that the file itself does not answer. */
export function RequiredOptions({
  plan: { requiredOptions, dateExample },
  options,
  onChange,
}: OptionEditorProps): ReactNode {
  const { formatDate } = useFormatter();
  const needsColumns = requiredOptions.includes('columns');

  return (
    <>
      {needsColumns && (
        <Banner
          icon={Columns}
          iconColor="warning"
          title="Which column is which?"
          message="Choose at least the date, and the artist or the venue, below."
        />
      )}
      {!needsColumns && !hasArtistColumn(options.columnMapping) && (
        <Section
          title="Whose concerts are these?"
          footer="The file has no artist column, so this name goes on every concert."
        >
          <RowCard>
            <View style={rowStyle}>
              <Icon icon={MicVocal} />
              <AppTextInput
                label="Band name"
                value={options.artistName}
                onChangeText={(artistName) => onChange({ ...options, artistName })}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
                style={layoutStyles.fill}
              />
            </View>
          </RowCard>
        </Section>
      )}
      {requiredOptions.includes('dateOrder') && dateExample && (
        <RowCard>
          <Banner
            icon={Calendar}
            iconColor="warning"
            title={`When is ${dateExample.text}?`}
            message="Your answer applies to the whole file."
          />
          {dateExample.choices.map(({ dateOrder, date }) => (
            <ListRow
              key={dateOrder}
              title={formatDate(date, 'long')}
              titleColor="accent"
              value={DATE_ORDER_LABELS[dateOrder]}
              onPress={() => onChange({ ...options, dateOrder })}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
