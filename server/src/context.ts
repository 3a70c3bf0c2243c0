import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './database/client.js';
import type { Realtime } from './realtime/Realtime.js';

/** Returns the current time in epoch milliseconds. */
export type Clock = () => number;

/** The dependencies of every service. */
export interface Context {
  config: Config;
  database: Database;
  getTime: Clock;
  logger: Logger;
  realtime: Realtime;
}
