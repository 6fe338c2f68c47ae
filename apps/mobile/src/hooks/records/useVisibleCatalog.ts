import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { Catalog } from '../../domain/records';

/**
 * Returns `catalog` as of the last time the screen had focus. Tabs stay mounted, and a hidden one must not
 * recompute its statistics or its cluster index after each save.
 */
export function useVisibleCatalog(catalog: Catalog): Catalog {
  const isFocused = useIsFocused();
  const [visibleCatalog, setVisibleCatalog] = useState(catalog);
  if (isFocused && visibleCatalog !== catalog) setVisibleCatalog(catalog);
  return isFocused ? catalog : visibleCatalog;
}
