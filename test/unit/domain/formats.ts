import { BRITISH_LOCALE, GERMAN_LOCALE } from '../../standIns/testDevice';

export const ML = { ...BRITISH_LOCALE, unit: 'ml' };
export const OZ = { ...BRITISH_LOCALE, unit: 'oz' };
export const GERMAN_ML = { ...GERMAN_LOCALE, unit: 'ml' };
export const GERMAN_OZ = { ...GERMAN_LOCALE, unit: 'oz' };
