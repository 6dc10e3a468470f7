import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Platform, TextInput, type TextInputProps, View } from "react-native";
import { useTheme } from "../theme/theme-scope";
import { mergeClasses } from "../utils/merge-classes";
import { writeText } from "../utils/write-text";
import { ariaValidity, controlFrame, Field, type FieldProps } from "./field";
import { useRevealGroup } from "./field-group";
import { Text } from "./text";

/** Keypads with digits, "/", "-", "+" and "*". The plain number pads have none of the signs. */
const ARITHMETIC_KEYPAD: TextInputProps = {
  keyboardType: Platform.select({ ios: "numbers-and-punctuation", android: "phone-pad" } as const),
  autoCorrect: false,
  autoCapitalize: "none",
};

export type Focusable = { focus: () => void };

export type TextFieldProps = FieldProps &
  Pick<
    TextInputProps,
    "placeholder" | "autoFocus" | "autoCapitalize" | "enterKeyHint" | "onSubmitEditing" | "onFocus"
  > & {
    value: string;
    onChangeText: (text: string) => void;
    ref?: Ref<Focusable>;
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

/**
 * The native input owns its text, because echoing each keystroke back breaks Japanese composition
 * on iOS. Only a `value` that the user did not type is put into it, by
 * mounting it afresh where it cannot be written to.
 */
export function TextField({
  label,
  hideLabel,
  error,
  outsideErrorId,
  className,
  value,
  onChangeText,
  ref,
  numeric,
  digitsWide,
  note,
  prefix,
  suffix,
  beside,
  autoFocus,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const revealGroup = useRevealGroup();
  const input = useRef<TextInput>(null);
  const shown = useRef(value);
  const [seed, setSeed] = useState({ key: 0, text: value, autoFocus });
  const [isFocused, setIsFocused] = useState(false);

  const reveal = (): void => revealGroup(() => input.current?.isFocused() ?? false);
  useImperativeHandle(ref, () => ({
    focus: () => {
      input.current?.focus();
      // It may have had the focus all along, out of sight.
      reveal();
    },
  }));
  useLayoutEffect(() => {
    if (value === shown.current) return;
    shown.current = value;
    if (!input.current || writeText(input.current, value)) return;
    const hasFocus = input.current.isFocused();
    setSeed(({ key }) => ({ key: key + 1, text: value, autoFocus: hasFocus }));
  }, [value]);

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
            ref={input}
            aria-label={label}
            {...ariaValidity(validity)}
            defaultValue={seed.text}
            autoFocus={seed.autoFocus}
            autoComplete="off"
            // A field that acts on the return key keeps the keyboard up; any other dismisses it.
            blurOnSubmit={!inputProps.onSubmitEditing}
            placeholderTextColor={colors.subtle}
            {...(numeric && ARITHMETIC_KEYPAD)}
            selectTextOnFocus={numeric && value !== ""}
            {...inputProps}
            onChangeText={(text) => {
              shown.current = text;
              onChangeText(text);
            }}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
              reveal();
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
}
