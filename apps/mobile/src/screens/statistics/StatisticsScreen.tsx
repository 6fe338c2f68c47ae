import type { ReactNode } from 'react';
import { TabScreen } from '../../components/layout/TabScreen';
import { QueryContent } from '../../components/states/QueryContent';
import { useCatalog } from '../../hooks/records/catalog';
import { useEntitlement } from '../../hooks/statistics/entitlement';
import { LockedStatistics } from './LockedStatistics';
import { UnlockedStatistics } from './UnlockedStatistics';

export function StatisticsScreen(): ReactNode {
  const entitlementQuery = useEntitlement();
  const catalogQuery = useCatalog();
  const entitlement = entitlementQuery.data;

  if (entitlement && !entitlement.unlocked)
    return <LockedStatistics isAwaitingApproval={entitlement.isAwaitingApproval} />;
  if (entitlement && catalogQuery.data) return <UnlockedStatistics catalog={catalogQuery.data} />;
  return (
    <TabScreen title="Statistics">
      <QueryContent<unknown> query={entitlement ? catalogQuery : entitlementQuery} subject="your statistics">
        {() => null}
      </QueryContent>
    </TabScreen>
  );
}
