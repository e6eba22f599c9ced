import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';

const REGION = defineString('DAYLEAF_REGION', {
  default: 'us-central1',
  description: 'Where the functions run. The app must be built with the same region.',
});

setGlobalOptions({ region: REGION, maxInstances: 20 });

/** A setting or secret that was never given reads as "", which must not pass for a value. */
export function required(setting: { name: string; value(): string }): string {
  const value = setting.value();
  if (!value) throw new Error(`The setting ${setting.name} is empty.`);
  return value;
}
