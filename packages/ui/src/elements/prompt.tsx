import { t } from "@lingui/core/macro";
import * as AlertDialog from "@rn-primitives/alert-dialog";
import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { Animated, Keyboard, Platform, ScrollView, StyleSheet, View } from "react-native";
import { OUT_OF_REACH } from "../utils/background";
import { rememberFocus } from "../utils/focus";
import { Button, type ButtonProps } from "./button";
import { WrapRow } from "./page";
import { Heading, Text, TextBlock } from "./text";

export type Answer = Pick<ButtonProps, "label" | "variant" | "onPress">;

export type Question = {
  title: string;
  message: string;
  /** What an answer would lose. It stays in view beside the buttons, however the rest scrolls. */
  warning?: string;
  dismissLabel?: string;
  /** Without any, the dialog only explains. */
  answers?: Answer[];
};

type OpenQuestion = Question & { onClose: () => void };

const PromptContext = createContext<(question: Question) => void>(() => undefined);

/** Opens the app's one dialog. */
export function usePrompt(): (question: Question) => void {
  return useContext(PromptContext);
}

export function PromptHost({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<OpenQuestion>();
  const ask = (next: Question): void => {
    const restoreFocusAfter = rememberFocus();
    setQuestion({ ...next, onClose: () => restoreFocusAfter(() => setQuestion(undefined)) });
    Keyboard.dismiss();
  };
  return (
    <PromptContext value={ask}>
      <View {...(question && OUT_OF_REACH)} collapsable={false} className="flex-1">
        {children}
      </View>
      {question && (
        <Fade>
          <PromptDialog {...question} />
        </Fade>
      )}
    </PromptContext>
  );
}

function Fade({ children }: { children: ReactNode }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== "web";
    Animated.timing(opacity, { toValue: 1, duration: 150, useNativeDriver }).start();
  }, [opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>{children}</Animated.View>;
}

function PromptDialog({
  title,
  message,
  warning,
  answers,
  dismissLabel,
  onClose,
}: OpenQuestion): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim px-4 py-8">
      <AlertDialog.Root open onOpenChange={onClose} asChild>
        <View className="max-h-full w-full max-w-dialog">
          <AlertDialog.Content asChild>
            <View
              aria-modal
              className="shrink rounded-lg border border-border bg-card px-4 pt-6 pb-4"
            >
              <TextBlock isLimited>
                <ScrollView tabIndex={0} contentContainerClassName="gap-2">
                  <AlertDialog.Title asChild>
                    <Heading>{title}</Heading>
                  </AlertDialog.Title>
                  <AlertDialog.Description asChild>
                    <Text color="subtle">{message}</Text>
                  </AlertDialog.Description>
                </ScrollView>
                {warning && (
                  <Text size="sm" strong color="destructive" className="mt-3">
                    {warning}
                  </Text>
                )}
                <WrapRow
                  className={
                    answers && answers.length > 1 ? "mt-4 flex-col-reverse flex-nowrap" : "mt-4"
                  }
                >
                  <AlertDialog.Cancel asChild>
                    <Button
                      label={dismissLabel ?? (answers ? t`Cancel` : t`OK`)}
                      variant="outline"
                      className="grow"
                      onPress={onClose}
                    />
                  </AlertDialog.Cancel>
                  {answers?.map((answer) => (
                    <Button
                      key={answer.label}
                      {...answer}
                      className="grow"
                      onPress={() => {
                        onClose();
                        answer.onPress();
                      }}
                    />
                  ))}
                </WrapRow>
              </TextBlock>
            </View>
          </AlertDialog.Content>
        </View>
      </AlertDialog.Root>
    </View>
  );
}
