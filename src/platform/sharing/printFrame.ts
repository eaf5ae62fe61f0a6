let frame: HTMLIFrameElement | null = null;

export function discardPrintFrame(): void {
  frame?.remove();
}

/**
 * Prints a document from a hidden frame, since in a browser expo-print prints only the app's own
 * page. The frame stays afterwards, because a phone's browser reads it once its dialog is open.
 */
export function printInFrame(html: string): Promise<void> {
  discardPrintFrame();
  const next = (frame = document.createElement('iframe'));
  next.sandbox.add('allow-same-origin', 'allow-modals');
  next.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  next.srcdoc = html;
  const loaded = new Promise((resolve) => next.addEventListener('load', resolve, { once: true }));
  document.body.append(next);
  return loaded.then(() => next.contentWindow?.print());
}
