import { useMemo, type ReactNode } from 'react';
import { RowCard } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { listColumns } from '../../../domain/import/columns/tableColumns';
import { COLUMN_FIELD_LABELS } from '../../../domain/import/importMessages';
import { COLUMN_FIELDS, setColumnField } from '../../../domain/import/importOptions';
import { normalizeLine } from '../../../domain/text';
import { ChoiceRow } from './ChoiceRow';
import type { OptionEditorProps } from './optionEditorProps';

const EXAMPLE_COUNT = 2;
const MAX_EXAMPLE_LENGTH = 60;
const FIELD_OPTIONS = COLUMN_FIELDS.map((value) => ({ value, label: COLUMN_FIELD_LABELS[value] }));

function formatExamples(examples: readonly string[]): string {
  const text = normalizeLine(examples.slice(0, EXAMPLE_COUNT).join(' · '));
  return text.length > MAX_EXAMPLE_LENGTH ? `${normalizeLine(text.slice(0, MAX_EXAMPLE_LENGTH))}…` : text;
}

export function ColumnMappingSection({ source: { table }, options, onChange }: OptionEditorProps): ReactNode {
  const columns = useMemo(() => listColumns(table, options.hasHeader), [table, options.hasHeader]);
  const unmappedOption = {
    value: null,
    label: options.keepsUnmappedColumns ? 'Kept in the note' : 'Left out',
  };

  return (
    <Section title="Columns">
      <RowCard>
        {columns.map(({ name, examples }, index) => {
          const field = options.columnMapping[index] ?? null;
          if (examples.length === 0 && field === null) return null;
          return (
            <ChoiceRow
              key={index}
              label={name}
              subtitle={formatExamples(examples)}
              options={[unmappedOption, ...FIELD_OPTIONS]}
              value={field}
              onChange={(value) => onChange(setColumnField(options, index, value))}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
