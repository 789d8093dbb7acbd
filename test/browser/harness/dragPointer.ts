import type { PreviewDriver } from './PreviewDriver';

const STEP_COUNT = 20;
const FRAME_MS = 16;

/**
 * Presses at `x`, `y` and drags down by `offsetY`. Returns the function that releases the pointer.
 * Each move has the timestamp of a display frame, as on a touch screen. Playwright's mouse uses the
 * time of delivery, and gesture-handler reads moves more than 40 ms apart as a velocity of 0.
 */
export async function dragPointer(
  { page, controls }: PreviewDriver,
  { x, y }: { x: number; y: number },
  offsetY: number,
): Promise<() => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  const click = { x, button: 'left', clickCount: 1 } as const;
  await page.mouse.move(x, y);
  await session.send('Input.dispatchMouseEvent', { ...click, type: 'mousePressed', y, buttons: 1 });
  await controls.waitForStableLayout();

  const startMs = Date.now();
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchMouseEvent', {
      type: 'mouseMoved',
      x,
      y: y + (offsetY * step) / STEP_COUNT,
      button: 'left',
      buttons: 1,
      timestamp: (startMs + step * FRAME_MS) / 1000,
    });
  }

  return async () => {
    await session.send('Input.dispatchMouseEvent', {
      ...click,
      type: 'mouseReleased',
      y: y + offsetY,
    });
    await session.detach();
  };
}
