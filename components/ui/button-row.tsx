import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";

import { Row } from "./row";

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side, or one above the other where they do not fit. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <Row wraps style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: space.sm } });
