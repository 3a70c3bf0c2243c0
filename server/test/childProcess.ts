// The entry point that ../../test/server/startTestServer.ts forks and controls over IPC.
import { startTestInstance, type TestInstanceOptions } from './testInstance.js';

const instance = await startTestInstance(
  JSON.parse(process.argv[2] ?? '{}') as TestInstanceOptions,
);

const commands = {
  getTime: instance.getTime,
  advanceClock: instance.advanceClock,
  runPurge: instance.runPurge,
  rotateEpoch: instance.rotateEpoch,
  createDump: instance.createDump,
  restoreDump: instance.restoreDump,
  getPeakMemoryBytes: () => process.resourceUsage().maxRSS * 1024,
};

interface CommandMessage {
  id: number;
  name: keyof typeof commands;
  argument: number;
}

process.on('message', async ({ id, name, argument }: CommandMessage) => {
  try {
    process.send?.({ id, result: await commands[name](argument) });
  } catch (error) {
    process.send?.({ id, error: String(error) });
  }
});

// The channel also closes when the parent crashes or is interrupted, so no database is left behind.
process.on('SIGINT', () => process.connected && process.disconnect());
process.once('disconnect', () => void instance.stop().finally(() => process.exit()));
process.send?.({ id: 0, result: { url: instance.url, databaseUrl: instance.databaseUrl } });
