import { BOX_HEADER_BYTE_COUNT, findBoxes, listBoxes, readUint64, requireBox } from './mp4Boxes';

/** One encoded frame. `duration` is in the track's timescale. */
export interface Mp4Sample {
  bytes: Uint8Array;
  duration: number;
}

// Far more than a minute of audio has. It keeps a damaged table from exhausting memory.
const MAX_SAMPLE_COUNT = 100_000;

type AddSample = (offset: number, byteCount: number, duration: number) => void;

function readTable(box: DataView, columnCount: number): number[][] {
  const rows: number[][] = [];
  for (let offset = 8; rows.length < box.getUint32(4); offset += columnCount * 4) {
    rows.push(Array.from({ length: columnCount }, (_, index) => box.getUint32(offset + index * 4)));
  }
  return rows;
}

function readTableSamples(table: DataView, addSample: AddSample): void {
  const sizes = requireBox(table, 'stsz');
  const durationRuns = readTable(requireBox(table, 'stts'), 2);
  const chunkRuns = readTable(requireBox(table, 'stsc'), 3);
  const [wideOffsets] = findBoxes(table, 'co64');
  const chunkOffsets = wideOffsets
    ? readTable(wideOffsets, 2).map(([, offset = 0]) => offset)
    : readTable(requireBox(table, 'stco'), 1).flat();

  let [sampleIndex, chunkRunIndex, durationRunIndex, durationRunStart] = [0, 0, 0, 0];
  for (const [chunkIndex, chunkOffset] of chunkOffsets.entries()) {
    if (chunkRuns[chunkRunIndex + 1]?.[0] === chunkIndex + 1) chunkRunIndex += 1;
    const endIndex = sampleIndex + (chunkRuns[chunkRunIndex]?.[1] ?? 0);
    for (let offset = chunkOffset; sampleIndex < endIndex; sampleIndex += 1) {
      if (sampleIndex - durationRunStart === durationRuns[durationRunIndex]?.[0]) {
        [durationRunIndex, durationRunStart] = [durationRunIndex + 1, sampleIndex];
      }
      const byteCount = sizes.getUint32(4) || sizes.getUint32(12 + sampleIndex * 4);
      addSample(offset, byteCount, durationRuns[durationRunIndex]?.[1] ?? 0);
      offset += byteCount;
    }
  }
}

/** Returns a reader of a box's consecutive fields, each present only if its flag is set. */
function createFieldReader(box: DataView): (flag: number, byteCount?: number) => number | null {
  let offset = 8;
  return (flag, byteCount = 4) => {
    if (!(box.getUint32(0) & flag)) return null;
    offset += byteCount;
    return byteCount === 8 ? readUint64(box, offset - 8) : box.getUint32(offset - 4);
  };
}

function readFragmentSamples(file: DataView, moof: DataView, addSample: AddSample): void {
  const trackDefaults = requireBox(file, 'moov/mvex/trex');
  const fragment = requireBox(moof, 'traf');
  const readHeaderField = createFieldReader(requireBox(fragment, 'tfhd'));
  const moofOffset = moof.byteOffset - file.byteOffset - BOX_HEADER_BYTE_COUNT;
  const baseOffset = readHeaderField(0x1, 8) ?? moofOffset;
  readHeaderField(0x2);
  const defaultDuration = readHeaderField(0x8) ?? trackDefaults.getUint32(12);
  const defaultByteCount = readHeaderField(0x10) ?? trackDefaults.getUint32(16);

  let offset = baseOffset;
  for (const run of findBoxes(fragment, 'trun')) {
    const readField = createFieldReader(run);
    offset = baseOffset + (readField(0x1) ?? offset - baseOffset);
    readField(0x4);
    for (let index = 0; index < run.getUint32(4); index += 1) {
      const duration = readField(0x100) ?? defaultDuration;
      const byteCount = readField(0x200) ?? defaultByteCount;
      readField(0x400);
      readField(0x800);
      addSample(offset, byteCount, duration);
      offset += byteCount;
    }
  }
}

/** Returns the track's frames in playing order. Throws a RangeError for a damaged file. */
export function listSamples(file: DataView, track: DataView): Mp4Sample[] {
  const samples: Mp4Sample[] = [];
  const addSample: AddSample = (offset, byteCount, duration) => {
    if (offset + byteCount > file.byteLength || samples.length === MAX_SAMPLE_COUNT) {
      throw new RangeError(`Sample ${samples.length} at offset ${offset} is out of range`);
    }
    samples.push({
      bytes: new Uint8Array(file.buffer, file.byteOffset + offset, byteCount),
      duration,
    });
  };
  readTableSamples(requireBox(track, 'mdia/minf/stbl'), addSample);
  for (const { type, content } of listBoxes(file)) {
    if (type === 'moof') readFragmentSamples(file, content, addSample);
  }
  return samples;
}
