export const VESSEL_WIDTH = 40;
export const VESSEL_HEIGHT = 44;

export type VesselKind = 'cup' | 'glass' | 'tallGlass' | 'bottle' | 'largeBottle' | 'tumbler';

interface VesselShape {
  outline: string;
  water: string;
  /** The y of the highest point. Every vessel stands on y = 42. */
  top: number;
}

export const VESSEL_SHAPES: Record<VesselKind, VesselShape> = {
  cup: {
    outline: 'M7 23H29V31A11 11 0 0 1 7 31ZM29 26H31.5A4.2 4.2 0 0 1 31.5 34.4H28.5',
    water: 'M7 29Q12.5 26.5 18 29T29 29V31A11 11 0 0 1 7 31Z',
    top: 23,
  },
  glass: {
    outline: 'M9 16H31L28.3 40.2A2 2 0 0 1 26.3 42H13.7A2 2 0 0 1 11.7 40.2Z',
    water: 'M9.8 23Q15 20.5 20 23T30.2 23L28 42H12Z',
    top: 16,
  },
  tallGlass: {
    outline: 'M10 7H30L27.3 40.2A2 2 0 0 1 25.3 42H14.7A2 2 0 0 1 12.7 40.2Z',
    water: 'M10.6 14.5Q15.3 12 20 14.5T29.4 14.5L27 42H13Z',
    top: 7,
  },
  bottle: {
    outline:
      'M16.5 2H23.5M17.5 5.5H22.5V9C22.5 11.5 28.5 13 28.5 18V39A3 3 0 0 1 25.5 42H14.5A3 3 0 0 1 11.5 39V18C11.5 13 17.5 11.5 17.5 9Z',
    water: 'M11.5 21Q15.8 18.5 20 21T28.5 21V39L27 42H13L11.5 39Z',
    top: 2,
  },
  largeBottle: {
    outline:
      'M14.5 8V2H25.5V8M25.5 4H29A3.2 3.2 0 0 1 30 10M14 8H26A6 6 0 0 1 32 14V38A4 4 0 0 1 28 42H12A4 4 0 0 1 8 38V14A6 6 0 0 1 14 8ZM27 25H32M27 32H32',
    water: 'M8 17Q14 14.5 20 17T32 17V38L30 42H10L8 38Z',
    top: 2,
  },
  tumbler: {
    outline:
      'M19 9L20.5 2H25M6 9H30M7.5 9V25C7.5 29 11 29 11 32L11.5 40A2 2 0 0 0 13.5 42H22.5A2 2 0 0 0 24.5 40L25 32C25 29 28.5 29 28.5 25V9M28.5 13.5H33A2.5 2.5 0 0 1 35.5 16V22.5A2.5 2.5 0 0 1 33 25H28.5',
    water: 'M7.5 16Q12.8 13.5 18 16T28.5 16V26L25 31L24 42H12L11 31L7.5 26Z',
    top: 2,
  },
};

export function chooseVessel(amountMl: number): VesselKind {
  if (amountMl < 200) return 'cup';
  if (amountMl < 300) return 'glass';
  if (amountMl < 450) return 'tallGlass';
  if (amountMl < 700) return 'bottle';
  return amountMl < 1100 ? 'largeBottle' : 'tumbler';
}
