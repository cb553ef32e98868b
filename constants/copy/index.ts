import { en } from "@/constants/copy/en";
import { ko } from "@/constants/copy/ko";
import { PAY_WORDS } from "@/constants/copy/ko/formats";
import type { Language, Rhythm } from "@/types";

/** Every string the app shows. Amounts and dates arrive already formatted. */
export type Copy = typeof en;

/** A catalogue that lacks one of English's strings does not compile. */
export const catalogueFor = (language: Language, rhythm: Rhythm): Copy =>
  language === "ko" ? ko(PAY_WORDS[rhythm]) : en;
