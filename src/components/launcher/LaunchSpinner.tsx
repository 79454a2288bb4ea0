import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '../common/AppText';
import { ModalCard } from '../common/ModalCard';

const MESSAGE = 'Getting your maze ready…';

export function LaunchSpinner() {
  return (
    <ModalCard>
      <ActivityIndicator size="large" aria-label={MESSAGE} />
      <AppText variant="bodyLarge" isCentered>
        {MESSAGE}
      </AppText>
    </ModalCard>
  );
}
