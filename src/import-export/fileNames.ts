// A name holds up to three texts, a date and an extension, and file systems allow 255 bytes.
const MAX_NAME_BYTE_COUNT = 72;

// Direction controls can make a name show another extension. `%#[]{}^` break file URIs.
const UNSAFE_CHARACTERS =
  /[\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069<>:"/\\|?*%#[\]{}^`]/gu;
const WINDOWS_DEVICE_NAME =
  /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³]|conin\$|conout\$)(?= *(\.|$))/i;

function truncateToByteCount(text: string, maxByteCount: number): string {
  const bytes = new TextEncoder().encode(text);
  if (bytes.length <= maxByteCount) return text;
  // A character that was cut in half decodes to U+FFFD.
  return new TextDecoder().decode(bytes.subarray(0, maxByteCount)).replace(/\ufffd+$/, '');
}

/** Turns a user's text into the start of a file name that is valid on every system. */
export function sanitizeFileName(text: string): string {
  const cleanText = text
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const name = truncateToByteCount(cleanText, MAX_NAME_BYTE_COUNT).replace(/[. ]+$/, '');
  return name.replace(WINDOWS_DEVICE_NAME, '$1_') || 'Untitled';
}

export type PathAllocator = (stem: string, extension: string) => string;

/** Returns a function that numbers a path which a case-insensitive file system has seen before. */
export function createPathAllocator(): PathAllocator {
  const useCounts = new Map<string, number>();
  return function allocatePath(stem, extension): string {
    // Both conversions are needed to fold ẞ, ß and ss, and σ and ς.
    const key = `${stem}.${extension}`.normalize('NFD').toLowerCase().toUpperCase();
    const useCount = (useCounts.get(key) ?? 0) + 1;
    useCounts.set(key, useCount);
    return useCount === 1 ? `${stem}.${extension}` : allocatePath(`${stem} ${useCount}`, extension);
  };
}
