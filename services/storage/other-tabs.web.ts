import type { WriteListener } from './other-tabs';

export function onWriteByOtherTab(listener: WriteListener): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key !== null && newValue !== null) listener(key, newValue);
  });
}
