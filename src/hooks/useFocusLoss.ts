import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppInactive } from './useAppInactive';

/** Calls `onFocusLoss` when another screen covers this one or the app leaves the foreground. */
export function useFocusLoss(onFocusLoss: () => void): void {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(onFocusLoss);

  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
  useAppInactive(onFocusLoss);
}
