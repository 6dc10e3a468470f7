import { zodResolver } from "@hookform/resolvers/zod";
import { dishByIdAtom, saveDishAtom } from "@splitter/app/atoms/dishes";
import { newId } from "@splitter/app/atoms/new-id";
import { DeadEnd } from "@splitter/app/components/dead-end";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { ERROR_DELAY_MS, FormTextField } from "@splitter/app/forms/form-text-field";
import { links } from "@splitter/app/navigation/links";
import { useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import { type Dish, formatDate, today } from "@splitter/core";
import { Button, DateField, FormScroll, Page } from "@splitter/ui";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { dishFormSchema } from "./form-schema";

export function DishEditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const dish = useAtomValue(dishByIdAtom).get(id ?? "");
  if (id !== undefined && !dish) return <DeadEnd title="This dish is gone" />;
  return <DishForm key={id} dish={dish} />;
}

function DishForm({ dish }: { dish?: Dish }): ReactNode {
  const saveDish = useSetAtom(saveDishAtom);
  // Fixed for the form's life, so that saving twice writes the same dish.
  const [id] = useState(() => dish?.id ?? newId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dishFormSchema),
    mode: "onChange",
    delayError: ERROR_DELAY_MS,
    defaultValues: { name: dish?.name ?? "", date: dish?.date ?? today() },
  });
  const date = useController({ control, name: "date" });
  const finish = useLeaveGuard(formState.isDirty);
  const save = handleSubmit((fields) => {
    if (trySaving(() => saveDish({ id, ...fields }))) finish(links.dish(id));
  });

  return (
    <Page
      title={dish ? "Edit dish" : "New dish"}
      onBack={() => router.dismissTo(dish ? links.dish(id) : links.dishes)}
    >
      <FormScroll
        footer={
          <Button label="Save" disabled={Object.keys(formState.errors).length > 0} onPress={save} />
        }
      >
        <View className="gap-2">
          <FormTextField
            control={control}
            name="name"
            label="Dish name"
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={() => save()}
          />
        </View>
        <DateField
          label="Date"
          value={date.field.value}
          text={formatDate(date.field.value)}
          onChange={date.field.onChange}
          error={date.fieldState.error?.message}
        />
      </FormScroll>
    </Page>
  );
}
