import { memo, useState } from 'react';

import { HINT_COOLDOWN_MS } from '@game/hints';
import { useTimeout } from '@hooks/useTimeout';

import { PillButton } from '../common/PillButton';

interface Props {
  kind: 'tonal' | 'outlined';
  /** Returns true if a hint was shown. */
  onRequestHint(): boolean;
}

export const HintButton = memo(function HintButton({ kind, onRequestHint }: Props) {
  const [isInCooldown, setIsInCooldown] = useState(false);
  useTimeout(() => setIsInCooldown(false), isInCooldown ? HINT_COOLDOWN_MS : null);

  return (
    <PillButton
      label="Hint"
      icon="lightbulb-on-outline"
      kind={kind}
      isDisabled={isInCooldown}
      onPress={() => onRequestHint() && setIsInCooldown(true)}
    />
  );
});
