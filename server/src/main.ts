import { runCommand } from './commands/runCommand.js';
import { createLogger } from './logger.js';
import { runServerUntilSignal } from './server.js';

await runCommand(async (config) => {
  const logger = createLogger(config.LOG_LEVEL);
  await runServerUntilSignal(config, logger, (port) => logger.info({ port }, 'server listening'));
});
