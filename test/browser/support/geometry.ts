export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Whether a touch at the top, middle and bottom of every matching element would reach it. */
export function isUncovered(locator) {
  return locator.evaluateAll(
    (elements) =>
      elements.length > 0 &&
      elements.every((element) => {
        const { left, width, top, bottom } = element.getBoundingClientRect();
        return [top + 1, (top + bottom) / 2, bottom - 1].every((y) =>
          element.contains(document.elementFromPoint(left + width / 2, y)),
        );
      }),
  );
}
