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

const LOGO = `<svg width="88" height="88" viewBox="0 0 88 88" aria-hidden="true">
  <rect width="88" height="88" rx="20" fill="#ffd23f"/>
  <path d="M22 40v8M33 31v26M44 23v42M55 33v22M66 39v10" stroke="#111114" stroke-width="6" stroke-linecap="round"/>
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
