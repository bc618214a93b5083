/** A shorter movement is a click. */
const MIN_DRAG_DISTANCE = 10;

/** A browser ends a mouse drag with a click, which would open the row that was just swiped. */
export function suppressClicksAfterDrags(): void {
  let startX = 0;
  addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isDrag = Math.abs(event.clientX - startX) >= MIN_DRAG_DISTANCE;
      if (event.pointerType === 'mouse' && isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}
