export const NO_RECORDS_MESSAGE = 'No records for this period.';
