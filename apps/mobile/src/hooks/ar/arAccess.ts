import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Dependencies } from '../../ports/dependencies';
import { useForegroundEffect } from '../device/useForegroundEffect';
import { reloadQueries, type Mutation } from '../queryClient';
import { useDependencies } from '../useDependencies';

export type ArDevice = 'camera' | 'location';

/** The first requirement that is not met. */
export type ArAccess =
  | { status: 'granted' }
  | { status: 'locationDisabled' }
  | { status: 'undetermined' | 'denied'; device: ArDevice };

const arAccessKey = ['arAccess'];

async function getArAccess(dependencies: Dependencies): Promise<ArAccess> {
  for (const device of ['camera', 'location'] as const) {
    // iOS reports the permission as denied while location services are off, so that check comes first.
    if (device === 'location' && !(await dependencies.location.isEnabled()))
      return { status: 'locationDisabled' };
    const status = await dependencies[device].permission.getStatus();
    if (status !== 'granted') return { status, device };
  }
  return { status: 'granted' };
}

export function useArAccess(): UseQueryResult<ArAccess> {
  const dependencies = useDependencies();
  const query = useQuery({ queryKey: arAccessKey, queryFn: () => getArAccess(dependencies), gcTime: 0 });
  useForegroundEffect(() => void query.refetch());
  return query;
}

export function useRequestArAccess(): Mutation<ArDevice, unknown> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (device) => dependencies[device].permission.requestAccess(),
    onSuccess: () => reloadQueries(queryClient, arAccessKey),
    meta: { errorMessage: 'Couldn’t ask for permission. Try again.' },
  });
}
