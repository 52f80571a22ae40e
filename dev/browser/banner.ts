const BANNER_STYLE = `position: fixed; top: 8px; left: 56px; right: 56px; z-index: 10000; padding: 12px;
  border-radius: 14px; background: #fff; color: #111; font: 14px/1.4 sans-serif; white-space: pre-line;
  overflow-wrap: anywhere; box-shadow: 0 2px 12px #0006;`;

/** Shows `text` at the top of the page, as a phone shows a toast or a notification. */
export function showBanner(text: string, durationMs: number, onClick?: () => void): void {
  const banner = Object.assign(document.createElement('div'), { role: 'status', textContent: text, onclick: onClick });
  banner.style.cssText = BANNER_STYLE;
  banner.style.pointerEvents = onClick === undefined ? 'none' : 'auto';
  document.body.append(banner);
  setTimeout(() => banner.remove(), durationMs);
}
