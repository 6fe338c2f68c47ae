import type { ReactNode } from 'react';
import { ROLE_OPTIONS } from '../../../components/events/roleOptions';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { RowCard } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ARTIST_SEPARATOR_LABELS, DATE_ORDER_LABELS } from '../../../domain/import/importMessages';
import { ARTIST_SEPARATORS, getDefaultRole } from '../../../domain/import/importOptions';
import { useDetectImportOptions } from '../../../hooks/importing';
import { useFormatter } from '../../../hooks/useDependencies';
import { ChoiceRow } from './ChoiceRow';
import type { OptionEditorProps } from './optionEditorProps';

const SEPARATOR_OPTIONS = ARTIST_SEPARATORS.map((value) => ({
  value,
  label: ARTIST_SEPARATOR_LABELS[value],
}));

export function OptionsSection({ source, plan, options, onChange }: OptionEditorProps): ReactNode {
  const { formatDate } = useFormatter();
  const detectOptions = useDetectImportOptions(source);
  const exampleDate = plan.dateExample?.choices.find((choice) => choice.dateOrder === plan.dateOrder)?.date;

  function changeHasHeader(hasHeader: boolean): void {
    onChange({ ...options, hasHeader });
    detectOptions.mutate(hasHeader, {
      onSuccess: ({ columnMapping }) => onChange({ ...options, hasHeader, columnMapping }),
    });
  }

  return (
    <Section title="Options">
      <RowCard>
        <ChoiceRow
          label="Your role"
          subtitle={options.columnMapping.includes('role') ? 'Where a row doesn’t say' : undefined}
          options={ROLE_OPTIONS}
          value={getDefaultRole(options)}
          onChange={(defaultRole) => onChange({ ...options, defaultRole })}
        />
        {plan.availableDateOrders.length > 0 && (
          <ChoiceRow
            label="Dates"
            subtitle={exampleDate && `${plan.dateExample?.text} is ${formatDate(exampleDate, 'long')}`}
            options={plan.availableDateOrders.map((value) => ({ value, label: DATE_ORDER_LABELS[value] }))}
            value={plan.dateOrder}
            onChange={(dateOrder) => onChange({ ...options, dateOrder })}
          />
        )}
        <ChoiceRow
          label="Split artists"
          options={SEPARATOR_OPTIONS}
          value={options.artistSeparator}
          onChange={(artistSeparator) => onChange({ ...options, artistSeparator })}
        />
        <SwitchRow title="First row has headings" value={options.hasHeader} onChange={changeHasHeader} />
        <SwitchRow
          title="Keep other columns in the note"
          value={options.keepsUnmappedColumns}
          onChange={(keepsUnmappedColumns) => onChange({ ...options, keepsUnmappedColumns })}
        />
      </RowCard>
    </Section>
  );
}
