import type { ReactNode, Ref } from "react";
import { Pressable, type PressableProps, type View } from "react-native";
import { useDoubleTapGuard } from "./double-tap-guard";

export type TappableProps = Omit<PressableProps, "onPress"> & {
  onPress: () => void;
  /** For a control that is meant to be tapped quickly in one spot, such as a stepper. */
  repeatable?: boolean;
  ref?: Ref<View>;
};

/** What every tappable thing is built on, so that a double tap acts once. */
export function Tappable({ onPress, repeatable, ...props }: TappableProps): ReactNode {
  const { admit } = useDoubleTapGuard();
  return (
    <Pressable
      {...props}
      onPress={(event) => {
        if (repeatable || admit(event)) onPress();
      }}
    />
  );
}
