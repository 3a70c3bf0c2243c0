import type { PlaybackRange } from '@/domain/recording';

import { BOX_HEADER_BYTE_COUNT, findTrack, readMediaHeader, requireBox } from './mp4Boxes';
import { listSamples, type Mp4Sample } from './mp4Samples';

// An AAC encoder delays the sound by up to this much, and players skip as much at the start.
const ENCODER_DELAY_MS = 50;
const UNITY_MATRIX = [0x1_0000, 0, 0, 0, 0x1_0000, 0, 0, 0, 0x4000_0000];

/** A number is a 32-bit field, and a string a four-character code. */
type BoxField = number | string | Uint8Array;

function buildBox(type: string, fields: BoxField[]): Uint8Array {
  const getByteCount = (field: BoxField): number => (typeof field === 'object' ? field.length : 4);
  const byteCount = fields.reduce<number>(
    (total, field) => total + getByteCount(field),
    BOX_HEADER_BYTE_COUNT,
  );
  const bytes = new Uint8Array(byteCount);
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const field of [byteCount, type, ...fields]) {
    if (typeof field === 'number') view.setUint32(offset, field);
    else bytes.set(typeof field === 'string' ? new TextEncoder().encode(field) : field, offset);
    offset += getByteCount(field);
  }
  return bytes;
}

function buildMovieBox(
  samples: Mp4Sample[],
  { timescale, description }: { timescale: number; description: Uint8Array },
  dataOffset: number,
): Uint8Array {
  const duration = samples.reduce((total, sample) => total + sample.duration, 0);
  const sampleTable = buildBox('stbl', [
    buildBox('stsd', [description]),
    buildBox('stts', [0, samples.length, ...samples.flatMap((sample) => [1, sample.duration])]),
    buildBox('stsc', [0, 1, 1, samples.length, 1]),
    buildBox('stsz', [0, 0, samples.length, ...samples.map(({ bytes }) => bytes.length)]),
    buildBox('stco', [0, 1, dataOffset]),
  ]);
  const dataInformation = buildBox('dinf', [buildBox('dref', [0, 1, buildBox('url ', [1])])]);
  const [normalRate, fullVolume, unknownLanguage] = [0x1_0000, 0x100_0000, 0x55c4_0000];
  const media = buildBox('mdia', [
    buildBox('mdhd', [0, 0, 0, timescale, duration, unknownLanguage]),
    buildBox('hdlr', [0, 0, 'soun', new Uint8Array(13)]),
    buildBox('minf', [buildBox('smhd', [0, 0]), dataInformation, sampleTable]),
  ]);
  const movieHeader = [0, 0, 0, timescale, duration, normalRate, fullVolume, 0, 0, ...UNITY_MATRIX];
  const trackHeader = [3, 0, 0, 1, 0, duration, 0, 0, 0, fullVolume, ...UNITY_MATRIX, 0, 0];
  return buildBox('moov', [
    buildBox('mvhd', [...movieHeader, new Uint8Array(24), 2]),
    buildBox('trak', [buildBox('tkhd', trackHeader), media]),
  ]);
}

/**
 * Returns an M4A (ISO/IEC 14496-12) with only the frames of `bytes` that play in `range`. Nothing
 * is re-encoded. Throws a RangeError for a damaged file.
 */
export function cutRecording(bytes: Uint8Array, { startMs, endMs }: PlaybackRange): Uint8Array {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const track = findTrack(file, 'soun');
  if (!track) throw new RangeError('The file has no sound track');
  const { timescale } = readMediaHeader(track);
  const { buffer, byteOffset, byteLength } = requireBox(track, 'mdia/minf/stbl/stsd');
  const description = new Uint8Array(buffer, byteOffset, byteLength);

  let sampleEndMs = 0;
  const samples = listSamples(file, track).filter(({ duration }) => {
    const sampleStartMs = sampleEndMs;
    sampleEndMs += (duration / timescale) * 1000;
    return sampleEndMs > startMs && sampleStartMs < endMs + ENCODER_DELAY_MS;
  });

  const fileType = buildBox('ftyp', ['M4A ', 0, 'M4A ', 'mp42', 'isom']);
  const mediaData = buildBox(
    'mdat',
    samples.map((sample) => sample.bytes),
  );
  const movie = buildMovieBox(
    samples,
    { timescale, description },
    fileType.length + BOX_HEADER_BYTE_COUNT,
  );
  // A file is a box's content without the header.
  return buildBox('file', [fileType, mediaData, movie]).slice(BOX_HEADER_BYTE_COUNT);
}
