import type { ReactNode } from 'react';
import type { SyncProgress } from '../../domain/sync/syncStatus';
import { Card } from '../layout/Card';
import { ProgressBar } from '../states/ProgressBar';

/** A transfer below `minLongCount` ends too soon for a progress bar to be readable. */
const PHASES = {
  pull: { label: 'Getting your concerts', minLongCount: 200 },
  push: { label: 'Sending your concerts', minLongCount: 200 },
  upload: { label: 'Sending your photos', minLongCount: 3 },
  download: { label: 'Getting your photos', minLongCount: 3 },
};

export function isLongTransfer({ phase, totalCount }: SyncProgress): boolean {
  return totalCount >= PHASES[phase].minLongCount;
}

export function SyncProgressCard({
  progress: { phase, completedCount, totalCount },
}: {
  progress: SyncProgress;
}): ReactNode {
  return (
    <Card>
      <ProgressBar label={PHASES[phase].label} fraction={Math.min(1, completedCount / totalCount)} />
    </Card>
  );
}
