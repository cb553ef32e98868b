import { useNavigation } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useRef } from "react";

import { BackButton } from "@/app/navigation/header-parts";

import { useBack } from "./use-back";

/** While given, every kind of Back goes a step back within the screen. */
export function useStepBack(stepBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const latest = useRef(stepBack);
  const hasStep = stepBack !== undefined;
  useBack(stepBack);

  useEffect(() => {
    latest.current = stepBack;
  });
  useLayoutEffect(() => {
    const onPress = hasStep ? () => latest.current?.() : undefined;
    navigation.setOptions({
      headerLeft: () =>
        (hasStep || navigation.canGoBack()) && <BackButton onPress={onPress} />,
    });
  }, [navigation, hasStep]);
}
