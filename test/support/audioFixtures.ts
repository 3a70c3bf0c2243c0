import { readFileSync } from 'node:fs';

/** Reads a file of test/fixtures/audio. Each was encoded with ffmpeg. */
export function readAudioFixture(fileName: string) {
  return new Uint8Array(readFileSync(`test/fixtures/audio/${fileName}`));
}
