import { formatTime } from '@text/format';

import { Badge } from './Badge';

export function TargetTimeBadge({ targetTimeMs }: { targetTimeMs: number | undefined }) {
  if (targetTimeMs === undefined) return null;
  return (
    <Badge tone="accent" icon="flag-checkered" label={`Time to beat ${formatTime(targetTimeMs)}`} />
  );
}
