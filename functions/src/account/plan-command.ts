// The operator's command, `npm run plan`. It needs the project's admin credentials, and is no part of what is deployed.
import { runPlanCommand } from './plans';

runPlanCommand(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
