export const MAX_EXPENSE = 100_000_000;
/** The most that can be typed as a balance, an income or a goal. */
export const MAX_BALANCE = 9_999_999_999;
/** Carry-over can pass MAX_BALANCE. Up to here, times 100 is still exact. */
export const MAX_STORED_AMOUNT = 90_000_000_000_000;

export const MAX_EXPENSES_PER_PERIOD = 3_000;
export const MAX_TRANSFERS_PER_PERIOD = 500;
export const MAX_RECEIPTS_PER_PERIOD = 500;
export const MAX_BILL_SERIES = 100;
export const MIN_INSTALMENTS = 2;
export const MAX_INSTALMENTS = 36;
export const MAX_MEMO_LENGTH = 50;

export const MAX_DAYS_AHEAD = 62;
export const MAX_DAYS_AHEAD_IF_PAY_VARIES = 180;
export const LAST_DAY_OF_MONTH = 31;
export const MAX_POSTPONEMENTS = 7;
export const MAX_WEIGHT = 10;

export const MAX_MEALS_OUT = 14;
export const MAX_MEETUPS = 7;

export const FIRST_YEAR = 1970;
export const LAST_YEAR = 2199;
export const MAX_BACKUP_MEGABYTES = 25;
