import { memo, type ReactNode, type Ref, useState } from "react";
import { Platform, TextInput, type TextInputProps, View } from "react-native";
import { useTheme } from "../theme/theme-scope";
import { mergeClasses } from "../utils/merge-classes";
import { ariaValidity, controlFrame, Field, type FieldProps } from "./field";
import { Text } from "./text";

/** Keypads with digits, "/", "-", "+" and "*". The plain number pads have none of the signs. */
const ARITHMETIC_KEYPAD: TextInputProps = {
  keyboardType: Platform.select({ ios: "numbers-and-punctuation", android: "phone-pad" } as const),
  autoCorrect: false,
  autoCapitalize: "none",
};

export type TextBoxOptions = FieldProps &
  Pick<TextInputProps, "placeholder" | "autoCapitalize" | "enterKeyHint" | "onSubmitEditing"> & {
    /** The id of an error that the caller shows elsewhere, while it does. */
    outsideErrorId?: string;
    hideLabel?: boolean;
    numeric?: boolean;
    /** Just wide enough for a short number, which is centred. */
    digitsWide?: boolean;
    /** Stands opposite the label. */
    note?: string;
    prefix?: string;
    suffix?: string;
    /** A button that stands to the right of the input. */
    beside?: ReactNode;
  };

type TextBoxProps = TextBoxOptions &
  Pick<TextInputProps, "selectTextOnFocus" | "onChangeText"> & {
    /** What the input is mounted with. A new key mounts it afresh. */
    seed: { key: number; text: string; autoFocus?: boolean };
    onFocus: () => void;
    ref: Ref<TextInput>;
  };

/** What a text field draws. It is never given the current text, so typing does not render it. */
export const TextBox = memo(function TextBox({
  label,
  hideLabel,
  error,
  outsideErrorId,
  className,
  numeric,
  digitsWide,
  note,
  prefix,
  suffix,
  beside,
  seed,
  onFocus,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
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
        <View
          className={controlFrame(
            validity,
            isFocused && "border-primary web:ring-1 web:ring-primary",
          )}
        >
          {prefix !== undefined && (
            <Text aria-hidden color="subtle" className="-mr-2 pl-3">
              {prefix}
            </Text>
          )}
          <TextInput
            key={seed.key}
            aria-label={label}
            {...ariaValidity(validity)}
            defaultValue={seed.text}
            autoFocus={seed.autoFocus}
            autoComplete="off"
            // A field that acts on the return key keeps the keyboard up; any other dismisses it.
            blurOnSubmit={!inputProps.onSubmitEditing}
            placeholderTextColor={colors.subtle}
            {...(numeric && ARITHMETIC_KEYPAD)}
            {...inputProps}
            onFocus={() => {
              setIsFocused(true);
              onFocus();
            }}
            onBlur={() => setIsFocused(false)}
            className={mergeClasses(
              "min-h-11 w-0 grow self-stretch px-3 py-1 font-sans text-[1rem] text-foreground",
              digitsWide && "w-[3rem] px-0 text-center font-semibold",
            )}
          />
          {suffix !== undefined && suffix !== "" && (
            <Text color="subtle" numberOfLines={1} className="max-w-[40%] pr-3">
              {suffix}
            </Text>
          )}
        </View>
      )}
    </Field>
  );
});
