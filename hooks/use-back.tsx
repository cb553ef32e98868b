import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";

import { BackButton } from "@/app/navigation/screen-parts";
import { interceptBack } from "@/lib/back-button";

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
        hasStep || navigation.canGoBack() ? (
          <BackButton onPress={onPress} />
        ) : null,
    });
  }, [navigation, hasStep]);
}

/** Takes over the phone's or the browser's Back, and Escape, while given. */
export function useBack(onBack: (() => void) | undefined): void {
  const isActive = onBack !== undefined;
  const handle = useEffectEvent(() => onBack?.());
  useEffect(
    () => (isActive ? interceptBack(() => handle()) : undefined),
    [isActive]
  );
}
