const INVITE_LINK = /\/(?:invites\/|join\/|join\?code=)([0-9a-f]{32})(?![0-9a-f])/;
const CODE_IN_TEXT = /\b[0-9a-f]{4}(?:[ -]?[0-9a-f]{4}){7}\b/;

/** Returns the code in a pasted link, code or whole invite message, or null when there is none. */
export function parseInviteCode(text: string): string | null {
  const lowercaseText = text.toLowerCase();
  const code = INVITE_LINK.exec(lowercaseText)?.[1] ?? CODE_IN_TEXT.exec(lowercaseText)?.[0];
  return code?.replace(/[ -]/g, '') ?? null;
}
