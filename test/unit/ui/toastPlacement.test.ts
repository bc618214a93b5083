import { chooseToastPlacement } from '@/components/toast/toastPlacement';

const AREA = { top: 50, bottom: 750 };

test.each([
  ['there is no exclusion zone', 80, null, 'bottom', 700],
  ['the stack fits below the zone', 80, { top: 500, bottom: 600 }, 'bottom', 150],
  ['the stack fits only above the zone', 200, { top: 500, bottom: 600 }, 'top', 450],
  ['neither side fits and below is larger', 600, { top: 200, bottom: 300 }, 'bottom', 450],
  ['the zone has scrolled above the area', 80, { top: -200, bottom: -100 }, 'bottom', 700],
])('placement when %s', (_, stackHeight, exclusionZone, position, maxHeight) => {
  expect(chooseToastPlacement(stackHeight, AREA, exclusionZone)).toEqual({ position, maxHeight });
});
