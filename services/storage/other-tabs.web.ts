import type { WriteListener } from './other-tabs';

export function onWriteByOtherTab(listener: WriteListener): () => void {
  const tell = ({ key, newValue, oldValue }: StorageEvent): void => {
    if (key !== null && newValue !== null) listener(key, newValue, oldValue !== null);
  };
  window.addEventListener('storage', tell);
  return () => window.removeEventListener('storage', tell);
}
