const FRAME_ID = 'printout';

/** Opens the browser's print dialog on these pages alone. */
export async function printHtml(html: string) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.srcdoc = html;
  // Some browsers print a frame with `display: none` as a blank page.
  frame.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden';
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
