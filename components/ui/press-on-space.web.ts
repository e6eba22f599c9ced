import type { KeyboardEvent } from 'react';

/** react-native-web takes Space only for buttons. */
const ROLES = ['checkbox', 'radio', 'tab'];

export const PRESS_ON_SPACE = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || !ROLES.includes(event.currentTarget.role ?? '')) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
