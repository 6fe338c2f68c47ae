import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** Completes "Loading …" and "Couldn’t load …". */
  subject: string;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ query, subject, children }: QueryContentProps<Data>): ReactNode {
  // Data comes first, so that a failed reload does not unmount a form.
  if (query.data !== undefined) return children(query.data);
  if (query.isError)
    return <ErrorState title={`Couldn’t load ${subject}`} onRetry={() => void query.refetch()} />;
  return <LoadingState label={`Loading ${subject}`} />;
}
