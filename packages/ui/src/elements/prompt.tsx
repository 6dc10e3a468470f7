import * as AlertDialog from "@rn-primitives/alert-dialog";
import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { Animated, Keyboard, Platform, ScrollView, StyleSheet, View } from "react-native";
import { OUT_OF_REACH, rememberFocus } from "../utils/background";
import { Button } from "./button";
import { WrapRow } from "./page";
import { Heading, Text } from "./text";

export type Question = {
  title: string;
  message: string;
  dismissLabel?: string;
  /** Without one, the dialog only explains. */
  action?: { label: string; onConfirm: () => void };
};

const PromptContext = createContext<(question: Question) => void>(() => undefined);

/** Opens the app's one dialog. */
export function usePrompt(): (question: Question) => void {
  return useContext(PromptContext);
}

export function PromptHost({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<Question & { restoreFocus: () => void }>();
  const ask = (next: Question) => {
    setQuestion({ ...next, restoreFocus: rememberFocus() });
    Keyboard.dismiss();
  };
  const close = (): void => {
    setQuestion(undefined);
    question?.restoreFocus();
  };
  return (
    <PromptContext value={ask}>
      <View {...(question && OUT_OF_REACH)} collapsable={false} className="flex-1">
        {children}
      </View>
      {question && (
        <Fade>
          <PromptDialog {...question} onClose={close} />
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
  action,
  dismissLabel,
  onClose,
}: Question & { onClose: () => void }): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim px-4 py-12">
      <AlertDialog.Root open onOpenChange={onClose} asChild>
        <View className="max-h-full w-full max-w-dialog">
          <AlertDialog.Content asChild>
            <View aria-modal className="shrink gap-6 rounded-lg border border-border bg-card p-6">
              <ScrollView contentContainerClassName="gap-2">
                <AlertDialog.Title asChild>
                  <Heading>{title}</Heading>
                </AlertDialog.Title>
                <AlertDialog.Description asChild>
                  <Text color="subtle">{message}</Text>
                </AlertDialog.Description>
              </ScrollView>
              <WrapRow>
                <AlertDialog.Cancel asChild>
                  <Button
                    label={dismissLabel ?? (action ? "Cancel" : "OK")}
                    variant="outline"
                    className="grow"
                    onPress={onClose}
                  />
                </AlertDialog.Cancel>
                {action && (
                  <Button
                    label={action.label}
                    variant="destructive"
                    className="grow"
                    onPress={() => {
                      onClose();
                      action.onConfirm();
                    }}
                  />
                )}
              </WrapRow>
            </View>
          </AlertDialog.Content>
        </View>
      </AlertDialog.Root>
    </View>
  );
}
