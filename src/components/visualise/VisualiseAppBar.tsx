import { memo } from 'react';

import type { ScreenProps } from '@navigation/types';

import { AppBar, AppBarAction } from '../common/AppBar';
import { useGameLauncher } from '../launcher/useGameLauncher';

export const VisualiseAppBar = memo(function VisualiseAppBar({
  navigation,
  route,
}: ScreenProps<'Visualise'>) {
  const { spec, source } = route.params;
  const { launchGame } = useGameLauncher();
  return (
    <AppBar title="Visualise">
      <AppBarAction
        label="Solver Race"
        icon="view-grid-outline"
        onPress={() => navigation.navigate('Race', { spec })}
      />
      <AppBarAction
        label="Play this maze"
        icon="gamepad-variant-outline"
        onPress={() => launchGame({ spec, source })}
      />
      <AppBarAction
        label="Share"
        icon="share-variant"
        onPress={() => navigation.navigate('Share', { spec })}
      />
    </AppBar>
  );
});
