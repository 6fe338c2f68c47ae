import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { SheetHeader } from '../../components/headers/SheetHeader';
import { MessageState } from '../../components/states/MessageState';
import { AppText } from '../../components/text/AppText';
import { describeRefusal } from '../../domain/import/importMessages';
import { useChooseImportFile } from '../../hooks/importing';
import { ImportFlow } from './ImportFlow';

export function ImportScreen(): ReactNode {
  const { data: result, isPending, mutate: chooseFile } = useChooseImportFile();
  if (result?.status === 'read') return <ImportFlow source={result} />;

  const refusal = result && describeRefusal(result.cause);
  return (
    <>
      <SheetHeader title="Import" />
      {refusal ? (
        <MessageState icon={FileX} title={refusal.title} message={refusal.remedy}>
          <Button label="Choose another file" onPress={() => chooseFile()} />
        </MessageState>
      ) : (
        <MessageState
          icon={FileSpreadsheet}
          title="Bring your whole history"
          message="Choose a CSV or TSV file: your own spreadsheet, or a list from Concert Archives, setlist.fm or Bandsintown."
        >
          <Button label="Choose a file" isBusy={isPending} onPress={() => chooseFile()} />
          <AppText variant="detail" color="textSecondary" align="center">
            You see a preview first. The file stays on your phone.
          </AppText>
        </MessageState>
      )}
    </>
  );
}
