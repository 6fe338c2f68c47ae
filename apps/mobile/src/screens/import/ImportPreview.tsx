import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { useFormatter } from '../../hooks/useDependencies';
import { ColumnMappingSection } from './preview/ColumnMappingSection';
import type { OptionEditorProps } from './preview/optionEditorProps';
import { OptionsSection } from './preview/OptionsSection';
import { PlanSummary } from './preview/PlanSummary';
import { RequiredOptions } from './preview/RequiredOptions';
import { RejectedRowList } from './RejectedRowList';
import type { RowCorrections } from './useRowCorrections';

interface ImportPreviewProps extends OptionEditorProps {
  /** True while the plan for changed options is being computed. */
  isPlanOutdated: boolean;
  corrections: RowCorrections;
  onImport: () => void;
}

export function ImportPreview({
  isPlanOutdated,
  corrections,
  onImport,
  ...editorProps
}: ImportPreviewProps): ReactNode {
  const { formatCount } = useFormatter();
  const { source, plan } = editorProps;
  const eventCount = plan.readyEvents.length + plan.extendedEvents.length;
  const disabledLabel = plan.requiredOptions.length > 0 ? 'Answer above to import' : 'Nothing new to import';

  return (
    <>
      <RejectedRowList corrections={corrections}>
        <RequiredOptions {...editorProps} />
        <PlanSummary
          fileName={source.fileName}
          plan={plan}
          rejectedCount={corrections.remainingRows.length}
        />
        <ColumnMappingSection {...editorProps} />
        <OptionsSection {...editorProps} />
      </RejectedRowList>
      <ScreenFooter>
        <Button
          label={eventCount > 0 ? `Import ${formatCount(eventCount, 'concert')}` : disabledLabel}
          isBusy={isPlanOutdated}
          isDisabled={eventCount === 0}
          onPress={onImport}
        />
      </ScreenFooter>
    </>
  );
}
