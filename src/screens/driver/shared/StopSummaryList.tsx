import type { StopSummary } from '@oriole/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getStopBadge, StopRow } from '@/components';

export function StopSummaryList({ stops }: { stops: StopSummary[] }): ReactElement {
  return (
    <View>
      {stops.map(({ kind, title, status }, seq) => (
        <StopRow
          key={seq}
          isCompact
          stop={getStopBadge({ kind, seq }, status)}
          title={title}
          isFirst={seq === 0}
          isLast={seq === stops.length - 1}
        />
      ))}
    </View>
  );
}
