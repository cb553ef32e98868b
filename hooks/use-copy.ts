import { catalogues, type Copy } from "@/constants/copy";

/** The one way that screens get text. */
export function useCopy(): Copy {
  return catalogues.en;
}
