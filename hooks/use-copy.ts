import { createContext, useContext } from "react";

import { catalogues, type Copy } from "@/constants/copy";

export const CopyContext = createContext<Copy>(catalogues.en);

/** The one way that screens get text. */
export const useCopy = (): Copy => useContext(CopyContext);
