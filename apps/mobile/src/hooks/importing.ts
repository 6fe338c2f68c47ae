import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { ImportOptions } from '../domain/import/importOptions';
import type { ImportPlan } from '../domain/import/importPlan';
import {
  createRefusal,
  MAX_FILE_BYTE_COUNT,
  type ImportTable,
  type Refusal,
} from '../domain/import/table/importTable';
import { applyImport, type ApplyImportResult } from '../services/import/applyImport';
import { detectImportOptions } from '../services/import/detectImportOptions';
import type { ImportReceipt } from '../services/import/importReceipt';
import { planImport } from '../services/import/planImport';
import { readImportFile } from '../services/import/readImportFile';
import { undoImport, type UndoImportResult } from '../services/import/undoImport';
import type { Mutation } from './queryClient';
import { recordKeys, useCatalogCache } from './records/catalog';
import { useServiceContext } from './useServiceContext';

export type { ImportReceipt };

export interface ImportSource {
  status: 'read';
  /** Identifies `table` in query keys. */
  id: string;
  fileName: string;
  table: ImportTable;
  detectedOptions: ImportOptions;
}

/** Null means that the user cancelled the picker. */
export function useChooseImportFile(): Mutation<void, ImportSource | Refusal | null> {
  const context = useServiceContext();
  return useMutation({
    async mutationFn() {
      const file = await context.filePicker.pickFile();
      if (!file) return null;
      if (file.byteCount > MAX_FILE_BYTE_COUNT) return createRefusal('tooLarge');

      const result = await readImportFile(await file.readBytes());
      if (result.status === 'refused') return result;
      return {
        ...result,
        id: context.generateId(),
        fileName: file.name,
        detectedOptions: await detectImportOptions(context, result.table),
      };
    },
    gcTime: 0,
    meta: { errorMessage: 'Couldn’t read that file. If it’s in the cloud, download it first.' },
  });
}

/** The input is the new value of `hasHeader`. */
export function useDetectImportOptions({ table }: ImportSource): Mutation<boolean, ImportOptions> {
  const context = useServiceContext();
  return useMutation({
    mutationFn: (hasHeader) => detectImportOptions(context, table, hasHeader),
    gcTime: 0,
    meta: { errorMessage: 'Couldn’t recognise the columns. Choose them below.' },
  });
}

export function useImportPlan(
  { id, table }: ImportSource,
  options: ImportOptions,
): UseQueryResult<ImportPlan> {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['importPlan', id, options],
    queryFn: ({ signal }) => planImport(context, table, options, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

const lastImportKey = ['lastImport'];

function setLastImportReceipt(queryClient: QueryClient, receipt: ImportReceipt | null): void {
  queryClient.setQueryDefaults(lastImportKey, { gcTime: Infinity });
  queryClient.setQueryData(lastImportKey, receipt);
}

/** The last import that has not been undone. It is kept until the app closes. */
export function useLastImportReceipt(): ImportReceipt | null {
  return useQuery<ImportReceipt | null>({ queryKey: lastImportKey, queryFn: skipToken }).data ?? null;
}

export interface ImportRun {
  mutation: Mutation<ImportPlan, ApplyImportResult>;
  /** From 0 to 1. */
  progress: number;
  cancelImport: () => void;
}

/** Unmounting cancels a running import. */
export function useImportRun(): ImportRun {
  const context = useServiceContext();
  const { reloadCatalog } = useCatalogCache();
  const queryClient = useQueryClient();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationKey: recordKeys.all,
    mutationFn(plan: ImportPlan) {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      setProgress(0);
      return applyImport(context, plan, {
        signal: abortControllerRef.current.signal,
        onProgress: setProgress,
      });
    },
    async onSuccess(result) {
      if (result.status === 'cancelled') return;
      setLastImportReceipt(queryClient, result.receipt);
      context.haptics.playEffect('success');
      await reloadCatalog();
    },
    gcTime: 0,
    meta: {
      errorMessage: 'The import failed, and nothing was added. Check your free storage and try again.',
    },
  });
  return { mutation, progress, cancelImport: () => abortControllerRef.current?.abort() };
}

export function useUndoImport(): Mutation<ImportReceipt, UndoImportResult> {
  const context = useServiceContext();
  const { reloadCatalog } = useCatalogCache();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: recordKeys.all,
    mutationFn: (receipt) => undoImport(context, receipt),
    onSuccess() {
      setLastImportReceipt(queryClient, null);
      return reloadCatalog();
    },
    gcTime: 0,
    meta: { errorMessage: 'Couldn’t undo the import. Try again.' },
  });
}
