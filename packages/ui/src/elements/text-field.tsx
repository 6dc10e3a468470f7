import { t } from "@lingui/core/macro";
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { Platform, TextInput, type TextInputProps, View } from "react-native";
import { KeyboardIcon } from "../icons";
import { languageFont } from "../theme/language-font";
import { useTextLength } from "../theme/text-scale";
import { useTheme } from "../theme/theme-scope";
import { TYPE_SCALE } from "../theme/tokens";
import { focusWithoutCaret } from "../utils/focus";
import { mergeClasses } from "../utils/merge-classes";
import { useInputText } from "../utils/use-input-text";
import { Button } from "./button";
import { useDoubleTapGuard } from "./double-tap-guard";
import { ariaValidity, controlFrame, Field, type FieldProps } from "./field";
import { Text } from "./text";

/** Keypads with digits, "/", "-", "+" and "*". The plain number pads have none of the signs. */
const KEYPAD = Platform.select({ ios: "numbers-and-punctuation", android: "phone-pad" } as const);

const DIGITS_WIDTH = 44;

const NUMERIC: TextInputProps = {
  keyboardType: KEYPAD,
  autoCorrect: false,
  autoCapitalize: "none",
};

/** Android takes any drag on centre-aligned text for its own, and the form would not scroll. */
function paddingToCentre(text: string): number {
  const ems = [...text].reduce((sum, sign) => sum + (sign === "." ? 0.3 : 0.6), 0);
  return Math.max(0, DIGITS_WIDTH - ems * TYPE_SCALE.base.fontSize) / 2;
}

export type TextFieldProps = FieldProps &
  Pick<
    TextInputProps,
    "placeholder" | "autoCapitalize" | "autoFocus" | "enterKeyHint" | "onSubmitEditing"
  > & {
    value: string;
    /** What a blank means. It shows as the value, but never gets in the way of typing. */
    impliedValue?: string;
    onChangeText: (text: string) => void;
    onFocus?: () => void;
    ref?: Ref<TextInput>;
    /** The id of an error that the caller shows elsewhere, while it does. */
    outsideErrorId?: string;
    hideLabel?: boolean;
    numeric?: boolean;
    /** For a number that a unit may follow. */
    takesLetters?: boolean;
    /** Typing replaces what is there, as it always does in a numeric field. */
    selectsText?: boolean;
    /** Just wide enough for a short number, which is centred. */
    digitsWide?: boolean;
    /** Stands opposite the label. */
    note?: ReactNode;
    prefix?: string;
    suffix?: string;
    /** Controls inside the frame, before and after the text. */
    leading?: ReactNode;
    trailing?: ReactNode;
    /** A button that stands to the right of the input. */
    beside?: ReactNode;
  };

export function TextField({
  label,
  hideLabel,
  error,
  outsideErrorId,
  className,
  numeric = false,
  takesLetters,
  selectsText,
  leading,
  trailing,
  digitsWide,
  note,
  prefix,
  suffix,
  beside,
  value,
  impliedValue = "",
  onChangeText,
  onFocus,
  ref,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const digitsStyle = {
    width: useTextLength(DIGITS_WIDTH),
    paddingLeft: useTextLength(paddingToCentre(value)),
  };
  const { isSecondTap } = useDoubleTapGuard();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  const [isFocused, setIsFocused] = useState(false);
  const [showsLetters, setShowsLetters] = useState(false);
  const selects = selectsText ?? numeric;
  const { textProps, isTyping, noteTyped, endTyping } = useInputText(
    isFocused ? value : value || impliedValue,
    selects && isFocused,
  );
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      error={error}
      note={note}
      outsideErrorId={outsideErrorId}
      beside={beside}
      className={className}
    >
      {(validity) => (
        <View className={controlFrame(validity, isFocused && "border-primary bg-tint")}>
          {leading}
          {prefix !== undefined && (
            <Text aria-hidden color="subtle" className="-mr-2 pl-3">
              {prefix}
            </Text>
          )}
          <TextInput
            ref={input}
            aria-label={label}
            {...ariaValidity(validity)}
            autoComplete="off"
            // A field that acts on the return key keeps the keyboard up; any other dismisses it.
            blurOnSubmit={!inputProps.onSubmitEditing}
            placeholderTextColor={colors.subtle}
            {...(selects && focusWithoutCaret(isSecondTap))}
            {...(numeric && NUMERIC)}
            {...(showsLetters && { keyboardType: "default" })}
            {...inputProps}
            {...textProps}
            onChangeText={(text) => {
              // iOS reports a composition as it loses the focus, after whatever the tap did.
              if (Platform.OS === "ios" && !isTyping && !input.current?.isFocused()) return;
              noteTyped(text);
              onChangeText(text);
            }}
            onFocus={() => {
              setIsFocused(true);
              onFocus?.();
            }}
            onBlur={() => {
              setIsFocused(false);
              setShowsLetters(false);
              endTyping();
            }}
            className={mergeClasses(
              "min-h-11 w-0 grow self-stretch px-3 py-1 font-sans text-[1rem]",
              digitsWide && "px-0 font-semibold",
            )}
            style={{
              color: colors.foreground,
              ...languageFont(),
              ...(digitsWide && digitsStyle),
            }}
          />
          {suffix !== undefined && suffix !== "" && (
            <Text color="subtle" numberOfLines={1} className="max-w-[40%] pr-3">
              {suffix}
            </Text>
          )}
          {/* Only Android's keypad has no key of its own that leads to the letters. */}
          {takesLetters && isFocused && Platform.OS === "android" && (
            <Button
              label={showsLetters ? t`Type digits` : t`Type letters`}
              icon={KeyboardIcon}
              iconOnly
              variant="ghost"
              onPress={() => setShowsLetters(!showsLetters)}
            />
          )}
          {trailing}
        </View>
      )}
    </Field>
  );
}
