// Rewrites recordings/ and recordings.json. Run it with tsx; it needs espeak-ng and ffmpeg.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeLevels, resampleLevels } from '@/domain/recording';

import { SAMPLE_CHILDREN } from './sampleChildren';

const SAMPLE_RATE = 44_100;
const LEVEL_INTERVAL_MS = 25;

function runFfmpeg(options: string[], input?: Buffer): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...options], { input });
}

function synthesizeRecording(text: string, outputPath: string): void {
  const voiceOptions = ['-v', 'en+f4', '-p', '90', '-s', '105'];
  const speech = execFileSync('espeak-ng', [...voiceOptions, '--stdout', `${text}! ${text}.`]);
  const encoding = ['-ar', String(SAMPLE_RATE), '-c:a', 'aac', '-b:a', '64k', '-bitexact'];
  runFfmpeg(
    ['-i', '-', '-af', 'adelay=150', ...encoding, '-movflags', 'faststart', outputPath],
    speech,
  );
}

function measureRecording(filePath: string): { durationMs: number; levels: string | null } {
  const pcm = runFfmpeg(['-i', filePath, '-f', 'f32le', '-']);
  const amplitudes = Array.from(new Float32Array(Uint8Array.from(pcm).buffer), Math.abs);
  const durationMs = Math.floor((amplitudes.length / SAMPLE_RATE) * 1000);
  const levels = resampleLevels(amplitudes, Math.round(durationMs / LEVEL_INTERVAL_MS));
  return { durationMs, levels: encodeLevels(levels) };
}

const measurements = SAMPLE_CHILDREN.flatMap(({ words }) => words)
  .flatMap(({ versions }) => versions)
  .filter(({ hasNoRecording }) => !hasNoRecording)
  .map(({ childForm }) => {
    const fileName = `${childForm.replaceAll(' ', '-')}.m4a`;
    const filePath = path.join(__dirname, 'recordings', fileName);
    synthesizeRecording(childForm, filePath);
    return { childForm, fileName, ...measureRecording(filePath) };
  });
writeFileSync(
  path.join(__dirname, 'recordings.json'),
  `${JSON.stringify(measurements, null, 2)}\n`,
);
