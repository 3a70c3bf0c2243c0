const STYLES = `
  :root { color-scheme: light dark; --page: #f2f2f7; --card: #fff; --text: #111114; --muted: #66666c; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #000; --card: #1c1c1e; --text: #fff; --muted: #a1a1a8; }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 1.0625rem/1.4 system-ui, sans-serif; }
  main { max-width: 24rem; margin: 0 auto; padding: 12vh 1.25rem 2rem; text-align: center; }
  h1 { margin: 1.25rem 0 0.5rem; font-size: 1.75rem; line-height: 1.2; }
  p { margin: 0 0 1.75rem; color: var(--muted); }
  a { display: block; padding: 0.875rem; border-radius: 0.875rem; background: #0066d6; color: #fff;
    font-weight: 600; text-decoration: none; }
  a:active { opacity: 0.7; }
  section { margin-top: 1.75rem; padding: 1rem; border-radius: 0.875rem; background: var(--card); }
  section p { margin-bottom: 0.75rem; font-size: 0.9375rem; }
  code { font: 600 0.875rem ui-monospace, monospace; overflow-wrap: anywhere;
    -webkit-user-select: all; user-select: all; }`;

const LOGO = `<svg width="88" height="88" viewBox="0 0 100 100" aria-hidden="true">
  <path fill="#ffd23f" d="M50 2c27.6 0 50 18.8 50 42S77.6 86 50 86c-4.7 0-9.2-.5-13.5-1.5L15.2 97.2c-1.4.8-3-.4-2.6-1.9l5-19.3C6.8 68.3 0 56.8 0 44 0 20.8 22.4 2 50 2Z"/>
  <path stroke="#2a2205" stroke-width="7" stroke-linecap="round" d="M27 40.5v7M38.5 34v20M50 26v36M61.5 34v20M73 40.5v7"/>
</svg>`;

function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
<style>${STYLES}</style>
</head>
<body><main>${LOGO}<h1>${title}</h1>${content}</main></body>
</html>`;
}

/** `code` must be validated as hexadecimal, since it is not escaped. */
export function renderInvitePage(code: string): string {
  return renderPage(
    'You’re invited to Lellow',
    `<p>Listen to a little one’s words, and add the ones you hear.</p>
<a href="lellow://join/${code}">Open in Lellow</a>
<section>
<p>Nothing opened? Install Lellow on your phone and come back here, or paste this invite code into the app. It works once.</p>
<code>${code}</code>
</section>`,
  );
}

export function renderIncompleteLinkPage(): string {
  return renderPage(
    'This link is incomplete',
    '<p>Part of the invite is missing. Ask the person who invited you to send it again.</p>',
  );
}
