import { en } from "./en";

/** Every string the app shows. Amounts and dates arrive already formatted. */
export type Copy = typeof en;

export const catalogues = { en };
