import { type PropsWithChildren, useState } from 'react';

import { LinkRow } from './SettingsRows';
import type { IconName } from '../common/AppIcon';
import { Heading } from '../common/Heading';
import { ModalCard } from '../common/ModalCard';
import { PillButton } from '../common/PillButton';

type Props = PropsWithChildren<{ icon: IconName; title: string; value: string }>;

/** A row that opens `children`, the control of its setting, in a dialog. */
export function DialogRow({ icon, title, value, children }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <LinkRow icon={icon} title={title} value={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalCard
          onDismiss={closeDialog}
          footer={<PillButton label="Done" isSmall onPress={closeDialog} />}
        >
          <Heading>{title}</Heading>
          {children}
        </ModalCard>
      )}
    </>
  );
}
