import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";

import type { StorageDevice } from "./device";

const markerFile = () => new File(Paths.document, "has-data");

export const thisDevice: StorageDevice = {
  values: AsyncStorage,
  marker: {
    isSet: () => markerFile().exists,
    set(hasData) {
      const file = markerFile();
      if (hasData && !file.exists) file.create();
      if (!hasData && file.exists) file.delete();
    },
  },
};

/** A phone runs one copy of the app, so nothing else changes its data. */
export function onOutsideChange(_listener: () => void): () => void {
  return () => undefined;
}
