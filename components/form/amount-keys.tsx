import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useState,
} from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { KEEPS_FOCUS, Touchable } from "@/components/ui/touchable";
import { themedStyles } from "@/hooks/use-colors";
import { useCopy } from "@/hooks/use-copy";

const KEYS = { thousand: "천", man: "만", plus: "+", split: "÷", minus: "-" };

export type KeyName = keyof typeof KEYS;

/** The keys of the amount that was last typed in. */
interface Keys {
  names: KeyName[];
  press(sign: string): void;
}

export const KeysContext = createContext<{
  keys?: Keys;
  setKeys: Dispatch<SetStateAction<Keys | undefined>>;
}>({ setKeys() {} });

/** Joins a form's amount fields to the keys in its footer. */
export function AmountKeysProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [keys, setKeys] = useState<Keys>();
  return <KeysContext value={{ keys, setKeys }}>{children}</KeysContext>;
}

/** What a number pad lacks. They stay after the field has lost the focus, so that nothing moves under a finger. */
export function AmountKeys(): ReactElement | null {
  const styles = useStyles();
  const labels = useCopy().keys;
  const { keys } = useContext(KeysContext);
  if (!keys) return null;
  return (
    <View style={styles.keys} {...KEEPS_FOCUS}>
      {keys.names.map((name) => (
        <Touchable
          key={name}
          repeats
          label={labels[name]}
          onPress={() => keys.press(KEYS[name])}
          style={styles.key}
          testID={`key-${name}`}
        >
          <AppText kind="heading">{KEYS[name]}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  keys: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  key: { flex: 1, alignItems: "center" },
}));
