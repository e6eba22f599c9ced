// tsx dev/cloud.ts [COMMAND...]: runs the command against the local cloud, or keeps the cloud up until Ctrl-C.
import { once } from 'node:events';
import { FUNCTIONS_URL, INBOX_URL } from './local-cloud/addresses';
import { startLocalCloud } from './local-cloud/local-cloud';
import { interruption, runCommand } from './local-cloud/processes';

async function main(command: string[]): Promise<number> {
  const interrupted = interruption();
  const stop = await startLocalCloud(interrupted);
  try {
    if (command.length > 0) return await runCommand(command, interrupted);
    console.log(`Functions: ${FUNCTIONS_URL}\nSign-in codes: ${INBOX_URL}\nPress Ctrl-C to stop.`);
    await once(interrupted, 'abort');
    return 0;
  } finally {
    await stop();
  }
}

main(process.argv.slice(2)).then(process.exit, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
