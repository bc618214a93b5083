import { ROUTES } from './routes';

/** The root stack's names for the files in `app/(sheets)`. */
export const SHEET_ROUTE_NAMES = ROUTES.keys()
  .filter((path) => path.startsWith('./(sheets)/'))
  .map((path) => path.slice('./'.length, -'.tsx'.length));
