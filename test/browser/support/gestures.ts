import { getCenter } from './geometry';

const SWIPE_DISTANCE = 140;
const SWIPE_STEP = 20;

/** Playwright's touchscreen can only tap, so the touch is sent through the DevTools protocol. */
export async function swipeLeft(locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y } = await getCenter(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [{ x, y }]);
  for (let distance = SWIPE_STEP; distance <= SWIPE_DISTANCE; distance += SWIPE_STEP) {
    await sendTouch('touchMove', [{ x: x - distance, y }]);
  }
  await sendTouch('touchEnd', []);
}
