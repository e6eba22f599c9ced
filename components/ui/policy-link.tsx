import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { POLICY_TITLE, PolicyDialog } from './policy-dialog';
import { LinkRow } from './rows';

export function PolicyLink(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const open = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  return (
    <>
      <LinkRow icon="shield" label={POLICY_TITLE} detail="What leaves this device, and when" onPress={open} />
      {isOpen && <PolicyDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
