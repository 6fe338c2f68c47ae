import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { SheetHeader } from '../../components/headers/SheetHeader';
import { Card } from '../../components/layout/Card';
import { MessageState } from '../../components/states/MessageState';
import { ProgressBar } from '../../components/states/ProgressBar';
import { QueryContent } from '../../components/states/QueryContent';
import { useImportPlan, useImportRun, type ImportSource } from '../../hooks/importing';
import { useEditorGuard } from '../../hooks/useEditorGuard';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { useRowCorrections } from './useRowCorrections';

export function ImportFlow({ source }: { source: ImportSource }): ReactNode {
  const [options, setOptions] = useState(source.detectedOptions);
  const planQuery = useImportPlan(source, options);
  const corrections = useRowCorrections(planQuery.data?.rejectedRows);
  const { mutation, progress, cancelImport } = useImportRun();
  useEditorGuard(
    mutation.isPending || (options !== source.detectedOptions && mutation.data?.status !== 'imported'),
  );

  if (mutation.data?.status === 'imported')
    return <ImportResult receipt={mutation.data.receipt} corrections={corrections} />;

  return (
    <>
      <SheetHeader title="Import" />
      {mutation.isPending ? (
        <MessageState
          icon={FileSpreadsheet}
          title="Importing your concerts"
          message="If you stop, nothing is added."
        >
          <Card>
            <ProgressBar label={source.fileName} fraction={progress} />
          </Card>
          <Button label="Stop the import" variant="plain" onPress={cancelImport} />
        </MessageState>
      ) : (
        <QueryContent query={planQuery} subject="the preview">
          {(plan) => (
            <ImportPreview
              source={source}
              plan={plan}
              isPlanOutdated={planQuery.isPlaceholderData}
              options={options}
              corrections={corrections}
              onChange={setOptions}
              onImport={() => mutation.mutate(plan)}
            />
          )}
        </QueryContent>
      )}
    </>
  );
}
