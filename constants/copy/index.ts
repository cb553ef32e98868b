import type { Language } from "@/types";

import { en } from "./en";
import { ko } from "./ko";

/** Every string the app shows. Amounts and dates arrive already formatted. */
export type Copy = typeof en;

/** A catalogue that lacks one of English's strings does not compile. */
export const catalogues: Record<Language, Copy> = { en, ko };
