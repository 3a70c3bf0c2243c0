import type { AttachmentRefusal } from '@/audio/attachAudioFile';
import { formatByteCount, formatClipDuration } from '@/domain/formatting';

const CONVERSION_HINT = 'Save it as an M4A, like a voice memo, then attach that.';

const MESSAGES = {
  mp3: `That file is an MP3. ${CONVERSION_HINT}`,
  wav: `That file is a WAV. ${CONVERSION_HINT}`,
  otherAudio: `That recording isn’t an M4A. ${CONVERSION_HINT}`,
  video: 'That file is a video. Save its sound as an M4A, then attach that.',
  appleLossless:
    'That recording is Apple Lossless, which Android phones can’t play. Save it as a compressed (AAC) M4A, then attach that.',
  unsupportedCodec:
    'That recording’s sound is in a format that not every phone can play. Save it as an AAC M4A, then attach that.',
  damaged: 'That file is damaged or incomplete. Export or download it again, then attach it.',
  notAudio: 'That file isn’t a recording. Choose an M4A, like a voice memo.',
};

export function describeAttachmentRefusal(refusal: AttachmentRefusal): string {
  if (refusal.reason === 'tooLong') {
    return `That recording is ${formatClipDuration(refusal.durationMs)} long, and the limit is 1 minute. Shorten it in the app that made it, then attach it.`;
  }
  if (refusal.reason === 'tooLarge') {
    return `That file is ${formatByteCount(refusal.byteCount)}, and the limit is 10 MB. Choose an M4A of up to 1 minute.`;
  }
  return MESSAGES[refusal.reason];
}
