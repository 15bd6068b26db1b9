const PHONE_STYLES = `
input, textarea { outline: none; }
* { scrollbar-width: none; }`;

/** Makes the page behave more like a phone. */
export function adaptPage(): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }),
  );
  // Desktop browsers have no share sheet, so React Native's Share copies the content instead.
  navigator.share ??= ({ text, url } = {}) =>
    navigator.clipboard.writeText([text, url].filter(Boolean).join(' '));
}
