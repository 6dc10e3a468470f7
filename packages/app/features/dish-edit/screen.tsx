import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "@lingui/core/macro";
import { dishByIdAtom, lastAddedDishAtom, saveDishAtom } from "@splitter/app/atoms/dishes";
import { newId } from "@splitter/app/atoms/new-id";
import { MissingRecord } from "@splitter/app/components/missing-record";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { ERROR_DELAY_MS, FormTextField } from "@splitter/app/forms/form-text-field";
import { links } from "@splitter/app/navigation/links";
import { useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import { formatDate } from "@splitter/app/wording/formats";
import { type Dish, today } from "@splitter/core";
import { Button, DateField, FormScroll, Page, WrapRow } from "@splitter/ui";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { dishFormSchema } from "./form-schema";

export function DishEditScreen(): ReactNode {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const dish = useAtomValue(dishByIdAtom).get(id ?? "");
  if (id !== undefined && !dish) return <MissingRecord of="dishes" />;
  return <DishForm key={id} dish={dish} firstDate={dish?.date ?? date ?? today()} />;
}

function DishForm({ dish, firstDate }: { dish?: Dish; firstDate: string }): ReactNode {
  const saveDish = useSetAtom(saveDishAtom);
  const lastDish = useAtomValue(lastAddedDishAtom);
  // Fixed for the form's life, so that saving twice writes the same dish.
  const [id] = useState(() => dish?.id ?? newId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dishFormSchema),
    mode: "onChange",
    delayError: ERROR_DELAY_MS,
    defaultValues: { name: dish?.name ?? "", date: firstDate },
  });
  const { field, fieldState } = useController({ control, name: "date" });
  const finish = useLeaveGuard(formState.isDirty);
  const hasErrors = Object.keys(formState.errors).length > 0;

  const save = (addsIngredients: boolean): Promise<void> =>
    handleSubmit((fields) => {
      if (!trySaving(() => saveDish({ id, ...fields }))) return;
      finish(links.dish(id));
      if (addsIngredients) router.navigate(links.newIngredient(id));
    })();

  return (
    <Page
      title={dish ? t`Edit dish` : t`New dish`}
      onBack={() => (dish ? router.dismissTo(links.dish(id)) : router.dismiss())}
    >
      <FormScroll
        footer={
          <WrapRow>
            <Button
              label={t`Save`}
              variant={dish ? "solid" : "outline"}
              disabled={hasErrors}
              className="grow"
              onPress={() => save(false)}
            />
            {!dish && (
              <Button
                label={t`Save and add ingredients`}
                disabled={hasErrors}
                className="grow"
                onPress={() => save(true)}
              />
            )}
          </WrapRow>
        }
      >
        <FormTextField
          control={control}
          name="name"
          label={t`Dish name`}
          placeholder={t`Curry, drinks, supplies…`}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => save(false)}
        />
        <DateField
          label={t`Date`}
          value={field.value}
          text={formatDate(field.value)}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
        {lastDish && lastDish.id !== id && lastDish.date !== field.value && (
          <Button
            label={t`Use ${{ date: formatDate(lastDish.date) }}, like the last dish`}
            variant="secondary"
            compact
            className="-mt-2 self-start px-3"
            onPress={() => field.onChange(lastDish.date)}
          />
        )}
      </FormScroll>
    </Page>
  );
}
