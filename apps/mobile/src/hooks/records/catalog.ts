import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { loadCatalog } from '../../database/records/catalogRepository';
import type { Catalog } from '../../domain/records';
import { reloadQueries } from '../queryClient';
import { useServiceContext } from '../useServiceContext';

/** A mutation that writes synced rows has a key under `all`, which starts a sync when it succeeds. */
export const recordKeys = {
  all: ['records'],
  catalog: ['records', 'catalog'],
  deletedEvents: ['records', 'deletedEvents'],
} as const;

/** All live records. Screens derive their content from this one query. */
export function useCatalog(): UseQueryResult<Catalog> {
  const { database } = useServiceContext();
  return useQuery({ queryKey: recordKeys.catalog, queryFn: () => loadCatalog(database) });
}

export interface CatalogCache {
  /** Applies a committed write to the cached catalog, which is far cheaper than reloading it. */
  patchCatalog: (applyChange: (catalog: Catalog) => Catalog) => Promise<void>;
  reloadCatalog: () => Promise<void>;
}

export function createCatalogCache(queryClient: QueryClient): CatalogCache {
  function reloadCatalog(): Promise<void> {
    return reloadQueries(queryClient, recordKeys.all);
  }

  async function patchCatalog(applyChange: (catalog: Catalog) => Catalog): Promise<void> {
    // A running load may have read the database before the write, and would overwrite the patch.
    if (queryClient.isFetching({ queryKey: recordKeys.catalog }) > 0) return reloadCatalog();
    queryClient.setQueryData<Catalog>(recordKeys.catalog, (catalog) => catalog && applyChange(catalog));
    await queryClient.invalidateQueries({ queryKey: recordKeys.deletedEvents });
  }

  return { patchCatalog, reloadCatalog };
}

export function useCatalogCache(): CatalogCache {
  return createCatalogCache(useQueryClient());
}
