import type { ImportOptions } from '../../../domain/import/importOptions';
import type { ImportPlan } from '../../../domain/import/importPlan';
import type { ImportSource } from '../../../hooks/importing';

export interface OptionEditorProps {
  source: ImportSource;
  plan: ImportPlan;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}
