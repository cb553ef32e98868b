import { useDeferredValue, type ReactNode } from "react";

interface BelowTheFoldProps {
  children: ReactNode;
}

/** A screen's last cards. Its first frame does not wait for them. */
export function BelowTheFold({ children }: BelowTheFoldProps): ReactNode {
  return useDeferredValue(true, false) && children;
}
