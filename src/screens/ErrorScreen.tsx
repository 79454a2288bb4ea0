import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '@components/common/EmptyState';
import { PillButton } from '@components/common/PillButton';
import { Screen } from '@components/common/Screen';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <EmptyState
        title="We hit a dead end"
        message="Something went wrong on this screen. Your games and records are safe."
      >
        <PillButton label="Back to Home" icon="home-outline" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
