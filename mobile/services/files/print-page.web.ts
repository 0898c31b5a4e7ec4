const frameId = 'print-frame';

/** expo-print would print the app's own page, so the content goes into a hidden frame that runs no script. */
export async function printPage(html: string): Promise<boolean> {
  document.getElementById(frameId)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: frameId,
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
  return true;
}
