import { MAX_RECORDING_DURATION_MS } from '@/domain/limits';

import { findBoxes, findTrack, listBoxes, readMediaHeader, requireBox } from './mp4Boxes';

export type OtherFileFormat = 'mp3' | 'wav' | 'otherAudio' | 'video' | 'damaged' | 'notAudio';

export type AudioFileInfo =
  | { format: 'm4a'; codec: 'aac' | 'appleLossless' | 'other'; durationMs: number }
  | { format: OtherFileFormat };

/** Tested in order against the first bytes, read as Latin-1. */
const SIGNATURES: [RegExp, OtherFileFormat | 'mp4'][] = [
  [/^[^]{4}ftyp(heic|heix|mif1|avif)/, 'notAudio'],
  [/^[^]{4}ftyp/, 'mp4'],
  [/^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/, 'mp3'],
  [/^RIFF[^]{4}WAVE/, 'wav'],
  [/^RIFF[^]{4}AVI /, 'video'],
  [/^(OggS|fLaC|caff|FORM|#!AMR|\xff[\xf0\xf1\xf8\xf9])/, 'otherAudio'],
];
const SIGNATURE_BYTE_COUNT = 12;

// MPEG-4 audio and MPEG-2 AAC LC. An `mp4a` sample entry can also hold MP3.
const AAC_OBJECT_TYPES = [0x40, 0x67];

/** Returns the offset after a descriptor's tag and its variable-length size. */
function skipDescriptorHeader(view: DataView, offset: number): number {
  let sizeOffset = offset + 1;
  while (view.getUint8(sizeOffset) & 0x80) sizeOffset += 1;
  return sizeOffset + 1;
}

function readCodec(track: DataView): 'aac' | 'appleLossless' | 'other' {
  const [entry] = listBoxes(requireBox(track, 'mdia/minf/stbl/stsd'), 8);
  if (entry?.type === 'alac') return 'appleLossless';
  // A nonzero version is a QuickTime sound description, which has another layout.
  if (entry?.type !== 'mp4a' || entry.content.getUint16(8) !== 0) return 'other';
  const descriptors = listBoxes(entry.content, 28).find(({ type }) => type === 'esds')?.content;
  if (!descriptors) throw new RangeError('Box esds is missing');
  // The decoder configuration follows the stream descriptor's id and flags.
  const configurationOffset = skipDescriptorHeader(descriptors, 4) + 3;
  const objectType = descriptors.getUint8(skipDescriptorHeader(descriptors, configurationOffset));
  return AAC_OBJECT_TYPES.includes(objectType) ? 'aac' : 'other';
}

/** Returns the duration of a `trun` box in the track's timescale. */
function readRunDuration(run: DataView, defaultSampleDuration: number): number {
  const flags = run.getUint32(0);
  const countFields = (masks: number[]): number => masks.filter((mask) => flags & mask).length;
  const sampleCount = run.getUint32(4);
  if (!(flags & 0x100)) return sampleCount * defaultSampleDuration;
  const tableOffset = 8 + 4 * countFields([0x1, 0x4]);
  const entryByteCount = 4 * countFields([0x100, 0x200, 0x400, 0x800]);
  let duration = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    duration += run.getUint32(tableOffset + index * entryByteCount);
  }
  return duration;
}

/** Browsers and some messengers write fragments, which the track header does not count. */
function readFragmentsDuration(file: DataView): number {
  const trackDefault = findBoxes(file, 'moov/mvex/trex')[0]?.getUint32(12) ?? 0;
  return findBoxes(file, 'moof/traf')
    .flatMap((fragment) => {
      const header = requireBox(fragment, 'tfhd');
      const flags = header.getUint32(0);
      const defaultOffset = 8 + (flags & 0x1 ? 8 : 0) + (flags & 0x2 ? 4 : 0);
      const defaultDuration = flags & 0x8 ? header.getUint32(defaultOffset) : trackDefault;
      return findBoxes(fragment, 'trun').map((run) => readRunDuration(run, defaultDuration));
    })
    .reduce((total, duration) => total + duration, 0);
}

function readTrackDurationMs(file: DataView, track: DataView): number {
  const { timescale, duration } = readMediaHeader(track);
  return Math.round((Math.max(duration, readFragmentsDuration(file)) / timescale) * 1000);
}

function inspectMp4(file: DataView): AudioFileInfo {
  if (findTrack(file, 'vide')) return { format: 'video' };
  const track = findTrack(file, 'soun');
  const hasSamples = findBoxes(file, 'mdat').some((content) => content.byteLength > 0);
  if (!track || !hasSamples) return { format: 'damaged' };
  const durationMs = readTrackDurationMs(file, track);
  if (!Number.isFinite(durationMs) || durationMs === 0) return { format: 'damaged' };
  return { format: 'm4a', codec: readCodec(track), durationMs };
}

function detectFileFormat(bytes: Uint8Array): OtherFileFormat | 'mp4' {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1] ?? 'notAudio';
}

/**
 * Identifies a file by its content. It reads only headers and trusts no count in them, so a
 * damaged file cannot exhaust memory, as it does in a parser that builds the sample table.
 */
export function inspectAudioFile(bytes: Uint8Array): AudioFileInfo {
  const format = detectFileFormat(bytes);
  if (format !== 'mp4') return { format };
  try {
    return inspectMp4(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  } catch (error) {
    if ((error as Error).name === 'RangeError') return { format: 'damaged' };
    throw error;
  }
}

/** Returns null unless `bytes` are a complete M4A. Encoder padding past the limit is dropped. */
export function readRecordingDurationMs(bytes: Uint8Array): number | null {
  const info = inspectAudioFile(bytes);
  return info.format === 'm4a' ? Math.min(info.durationMs, MAX_RECORDING_DURATION_MS) : null;
}
