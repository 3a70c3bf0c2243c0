export const BOX_HEADER_BYTE_COUNT = 8;

/** An ISO base media box. Reading past the end of `content` throws a RangeError. */
export interface Mp4Box {
  type: string;
  content: DataView;
}

function readFourCharacterCode(view: DataView, offset: number): string {
  return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Returns the boxes in `view` from `startOffset` on. Throws a RangeError for a truncated box. */
export function listBoxes(view: DataView, startOffset = 0): Mp4Box[] {
  const boxes: Mp4Box[] = [];
  for (let offset = startOffset; offset + BOX_HEADER_BYTE_COUNT <= view.byteLength;) {
    const remainingByteCount = view.byteLength - offset;
    // A size of 1 means that a 64-bit size follows; 0 means the rest of the file.
    const sizeField = view.getUint32(offset);
    const headerByteCount = BOX_HEADER_BYTE_COUNT + (sizeField === 1 ? 8 : 0);
    const size = sizeField === 1 ? readUint64(view, offset + 8) : sizeField || remainingByteCount;
    if (size < headerByteCount || size > remainingByteCount) {
      throw new RangeError(`Box size ${size} at offset ${offset} exceeds its container`);
    }
    const contentOffset = view.byteOffset + offset + headerByteCount;
    boxes.push({
      type: readFourCharacterCode(view, offset + 4),
      content: new DataView(view.buffer, contentOffset, size - headerByteCount),
    });
    offset += size;
  }
  return boxes;
}

/** Returns the content of each box under `view` at `path`, such as `moov/trak`. */
export function findBoxes(view: DataView, path: string): DataView[] {
  return path.split('/').reduce(
    (parents, type) =>
      parents
        .flatMap((parent) => listBoxes(parent))
        .filter((box) => box.type === type)
        .map((box) => box.content),
    [view],
  );
}

export function requireBox(view: DataView, path: string): DataView {
  const [content] = findBoxes(view, path);
  if (!content) throw new RangeError(`Box ${path} is missing`);
  return content;
}

/** Returns the first track whose handler is `handlerType`: `soun` for audio, `vide` for video. */
export function findTrack(file: DataView, handlerType: 'soun' | 'vide'): DataView | undefined {
  const tracks = findBoxes(file, 'moov/trak');
  const handlerTypes = tracks.map((track) =>
    readFourCharacterCode(requireBox(track, 'mdia/hdlr'), 8),
  );
  return tracks[handlerTypes.indexOf(handlerType)];
}

/** `timescale` is the number of time units in a second, and `duration` is in those units. */
export function readMediaHeader(track: DataView): { timescale: number; duration: number } {
  const header = requireBox(track, 'mdia/mdhd');
  return header.getUint8(0) === 1
    ? { timescale: header.getUint32(20), duration: readUint64(header, 24) }
    : { timescale: header.getUint32(12), duration: header.getUint32(16) };
}
