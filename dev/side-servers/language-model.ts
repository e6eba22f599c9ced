import type { SideServer } from '../local-cloud/side-server';

/** No model, unless the shell names one as docs/deploying.md describes. */
export default { secrets: { LANGUAGE_MODEL: process.env.LANGUAGE_MODEL ?? '{}' } } satisfies SideServer;
