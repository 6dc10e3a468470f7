import { t } from "@lingui/core/macro";
import { type ReactNode, useState } from "react";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ChevronDownIcon } from "../icons";
import { useTheme } from "../theme/theme-scope";
import { Button } from "./button";
import { PickerButton } from "./picker-button";
import { type SelectControlProps, SelectOptions } from "./select-options";
import { Tappable } from "./tappable";
import { Heading } from "./text";

/** The wheel is 216 points tall, so it comes up in a sheet where the keyboard would be. */
export function SelectControl(props: SelectControlProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <PickerButton
        label={props.label}
        text={props.choices.find(({ value }) => value === props.value)?.label ?? ""}
        errorId={props.errorId}
        icon={ChevronDownIcon}
        iconOnly={props.arrowOnly}
        onPress={() => setIsOpen(true)}
      />
      <Modal
        transparent
        animationType="fade"
        visible={isOpen}
        onRequestClose={close}
        onDismiss={props.onChosen}
      >
        <Tappable accessible={false} onPress={close} className="flex-1 bg-scrim" />
        <View className="bg-card px-4 pt-2" style={{ paddingBottom: insets.bottom }}>
          <View className="flex-row items-center justify-between">
            <Heading>{props.label}</Heading>
            <Button label={t`Done`} variant="ghost" onPress={close} />
          </View>
          <SelectOptions {...props} itemStyle={{ color: colors.foreground }} />
        </View>
      </Modal>
    </>
  );
}
