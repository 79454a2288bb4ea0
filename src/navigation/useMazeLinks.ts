import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { isMazeLink } from '@game/mazeLink';
import { useServices } from '@hooks/useServices';

import type { RouteParams } from './types';

/** Opens Import above the current screen for each maze link. Import validates the link. */
export function useMazeLinks(navigationRef: NavigationContainerRefWithCurrent<RouteParams>): void {
  const { links } = useServices();

  useEffect(() => {
    function openUrl(url: string | null | undefined): void {
      if (url && isMazeLink(url) && navigationRef.isReady()) {
        navigationRef.navigate('Import', { url });
      }
    }
    void links.getInitialUrl().then(openUrl);
    return links.subscribe(openUrl);
  }, [links, navigationRef]);
}
