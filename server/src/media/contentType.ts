import { fileTypeFromBuffer } from 'file-type';

export type MediaContentType = 'audio/mp4' | 'image/jpeg';

/** Recorders also write audio under brands that file-type calls video, such as mp42 and 3gp4. */
const MP4_MIME_TYPE_PATTERN = /^(audio|video)\/(mp4|x-m4[av]|3gpp2?|quicktime)$/;
const TRACK_HANDLER_PATH = ['moov', 'trak', 'mdia', 'hdlr'];
const HANDLER_TYPE_OFFSET = 8;

/** Returns the payloads of the ISO base media boxes of one type in a sequence of boxes. */
function findBoxes(bytes: Buffer, type: string): Buffer[] {
  const payloads = [];
  let offset = 0;
  while (offset + 16 <= bytes.length) {
    // Size 1 announces a 64-bit size, and size 0 extends to the end.
    const shortSize = bytes.readUInt32BE(offset);
    const headerSize = shortSize === 1 ? 16 : 8;
    const size =
      shortSize === 1 ? Number(bytes.readBigUInt64BE(offset + 8)) : shortSize || bytes.length;
    if (size < headerSize) break;
    if (bytes.toString('latin1', offset + 4, offset + 8) === type) {
      payloads.push(bytes.subarray(offset + headerSize, offset + size));
    }
    offset += size;
  }
  return payloads;
}

function hasVideoTrack(content: Buffer): boolean {
  const handlers = TRACK_HANDLER_PATH.reduce(
    (containers, type) => containers.flatMap((container) => findBoxes(container, type)),
    [content],
  );
  return handlers.some(
    (handler) =>
      handler.toString('latin1', HANDLER_TYPE_OFFSET, HANDLER_TYPE_OFFSET + 4) === 'vide',
  );
}

/** Returns undefined for anything but JPEG and MP4 audio. */
export async function detectContentType(content: Buffer): Promise<MediaContentType | undefined> {
  // Both signatures are in the first bytes; a longer sample would run parsers of other formats.
  const fileType = await fileTypeFromBuffer(content.subarray(0, 32)).catch(() => undefined);
  if (fileType?.mime === 'image/jpeg') return 'image/jpeg';
  const isMp4 = fileType !== undefined && MP4_MIME_TYPE_PATTERN.test(fileType.mime);
  return isMp4 && !hasVideoTrack(content) ? 'audio/mp4' : undefined;
}
