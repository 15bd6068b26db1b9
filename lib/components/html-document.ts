import * as v from 'valibot';

import type { Colors } from '@/lib/theme/colors';
import { radii, textStyles } from '@/lib/theme/tokens';

export const documentMessageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('height'), height: v.number() }),
    v.object({ type: v.literal('term'), termId: v.string() }),
    v.object({ type: v.literal('link'), url: v.string() }),
  ]),
);

// Clicks are cancelled in the page because Android lets a navigation proceed when the app takes
// more than 250 ms to refuse it.
const DOCUMENT_SCRIPT = `
const sendMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
const content = document.querySelector('main');
new ResizeObserver(() =>
  sendMessage({ type: 'height', height: Math.ceil(content.getBoundingClientRect().height) }),
).observe(content);
for (const term of document.querySelectorAll('a[data-term-id]')) {
  term.setAttribute('role', 'button');
}
document.addEventListener('click', (event) => {
  const anchor = event.target.closest('a');
  if (!anchor) return;
  event.preventDefault();
  const { termId } = anchor.dataset;
  sendMessage(termId ? { type: 'term', termId } : { type: 'link', url: anchor.href });
});`;

export interface FontUrls {
  regular: string;
  bold: string;
}

function createFontFaces({ regular, bold }: FontUrls): string {
  return `
@font-face { font-family: App; font-weight: 500; src: url("${regular}"); }
@font-face { font-family: App; font-weight: 700; src: url("${bold}"); }`;
}

function createStyleSheet(colors: Colors, fontScale: number): string {
  const declareText = (style: { fontSize: number; lineHeight: number; letterSpacing: number }) =>
    `font-size: ${style.fontSize * fontScale}px; line-height: ${style.lineHeight * fontScale}px; letter-spacing: ${style.letterSpacing}px;`;
  return `
html { -webkit-text-size-adjust: none; -webkit-tap-highlight-color: transparent; overflow: hidden; }
body { margin: 0; background: ${colors.background}; color: ${colors.textSecondary};
  font-family: App, sans-serif; font-weight: 500; overflow-wrap: break-word;
  ${declareText(textStyles.articleBody)} }
main { display: flow-root; }
main > *, p { margin: 0 0 16px; }
main > :first-child { margin-top: 0; }
main > :last-child, blockquote > :last-child { margin-bottom: 0; }
h1, h2, h3, h4 { margin: 28px 0 8px; ${declareText(textStyles.sectionTitle)} }
h3, h4 { margin-top: 20px; ${declareText(textStyles.figure)} }
h1, h2, h3, h4, strong, b, th { color: ${colors.textPrimary}; font-weight: 700; }
ul, ol { padding-left: 24px; }
li { margin-bottom: 6px; }
li::marker { color: ${colors.textTertiary}; }
a { color: ${colors.positive}; text-underline-offset: 3px; }
a[data-term-id] { color: inherit; cursor: pointer; text-decoration: none;
  border-bottom: 2px dotted ${colors.positive}; }
blockquote { padding-left: 14px; border-left: 3px solid ${colors.outlineVariant}; }
img { max-width: 100%; height: auto; border-radius: ${radii.medium}px; }
figcaption { color: ${colors.textTertiary}; ${declareText(textStyles.caption)} }
hr { margin: 24px 0; border: 0; border-top: 1px solid ${colors.divider}; }
pre { padding: 12px; white-space: pre-wrap; border-radius: ${radii.small}px;
  background: ${colors.surfaceVariant}; }
table { display: block; overflow-x: auto; border-collapse: collapse; ${declareText(textStyles.body)} }
th, td { padding: 8px 16px 8px 0; text-align: left; border-bottom: 1px solid ${colors.divider}; }`;
}

interface HtmlDocumentOptions {
  bodyHtml: string;
  /** Resolves relative links and image addresses. */
  baseUrl: string;
  colors: Colors;
  fontScale: number;
  fontUrls: FontUrls | null;
  /** An unpredictable value; only the script that carries it may run. */
  scriptNonce: string;
}

export function createHtmlDocument(options: HtmlDocumentOptions): string {
  const { bodyHtml, baseUrl, colors, fontScale, fontUrls, scriptNonce } = options;
  const securityPolicy = `default-src 'none'; img-src https: http: data:; font-src data:; style-src 'unsafe-inline'; script-src 'nonce-${scriptNonce}'; form-action 'none'`;
  return `<!doctype html>
<html lang="es">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="${securityPolicy}">
<base href="${baseUrl}/">
<style>${fontUrls ? createFontFaces(fontUrls) : ''}${createStyleSheet(colors, fontScale)}</style>
</head>
<body><main>${bodyHtml}</main><script nonce="${scriptNonce}">${DOCUMENT_SCRIPT}</script></body>
</html>`;
}
