import { loadEnvironment, parseConfig, type Config } from '../config.js';

/** Runs an entry point with the validated configuration. A failure exits with status 1. */
export async function runCommand(run: (config: Config) => Promise<void>): Promise<void> {
  try {
    await run(parseConfig(loadEnvironment()));
  } catch (error) {
    console.error(error instanceof Error && error.message && !error.cause ? error.message : error);
    process.exit(1);
  }
}
