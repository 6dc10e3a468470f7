import { t } from "@lingui/core/macro";
import { daysAtom, dishByIdAtom, dishesAtom, saveDishAtom } from "@splitter/app/atoms/dishes";
import { newId } from "@splitter/app/atoms/new-id";
import { NameForm } from "@splitter/app/components/name-form";
import { formatDate, joinWithDots } from "@splitter/app/wording/formats";
import { type Dish, findByName, parseFoodName } from "@splitter/core";
import {
  Button,
  Chips,
  type Choice,
  CloseIcon,
  PlusIcon,
  Select,
  useShortChoices,
} from "@splitter/ui";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useEditor, useFormPart } from "./editor";

const FIRST_DISHES = 12;

/** The form's dish, and all dishes of its day, newest first. */
function useDay(): { dishId: string; date: string; dishes: readonly Dish[] } {
  const dishId = useFormPart((form) => form.dishId);
  const date = useAtomValue(dishByIdAtom).get(dishId)?.date ?? "";
  return { dishId, date, dishes: useAtomValue(daysAtom).get(date) ?? [] };
}

/** A receipt's lines come in any order, so each new row can go to any dish of the day. */
export function DishChips(): ReactNode {
  const editor = useEditor();
  const { dishId, date, dishes } = useDay();
  const saveDish = useSetAtom(saveDishAtom);
  const [newName, setNewName] = useAtom(editor.newDishAtom);
  const toChip = ({ id, name }: Dish): Choice<string> => ({ value: id, label: name });
  const choose = (id: string): void => {
    editor.send({ kind: "choose-dish", dishId: id });
    editor.focusStart();
    setNewName(undefined);
  };
  const { choices, onChange } = useShortChoices(
    [...dishes].reverse(),
    toChip,
    dishId,
    choose,
    FIRST_DISHES,
  );
  const isAdding = newName !== undefined;

  return (
    <View className="gap-2">
      <Chips label={t`Dish`} choices={choices} selected={dishId} onSelect={onChange}>
        <Button
          label={t`New dish`}
          icon={isAdding ? CloseIcon : PlusIcon}
          iconOnly={dishes.length > 2}
          variant="outline"
          color="primary"
          compact
          aria-expanded={isAdding}
          onPress={() => setNewName(isAdding ? undefined : "")}
        />
      </Chips>
      {isAdding && (
        <NameForm
          label={t`Dish name`}
          buttonLabel={t`Add`}
          autoFocus
          parse={parseFoodName}
          value={newName}
          onChangeText={setNewName}
          save={(name) => {
            const known = findByName(dishes, name);
            const id = known?.id ?? newId();
            if (!known) saveDish({ id, name, date });
            choose(id);
          }}
        />
      )}
    </View>
  );
}

/** Moves a row that was entered under the wrong dish. Its own day's dishes come first. */
export function DishPicker(): ReactNode {
  const { send } = useEditor();
  const { dishId, date } = useDay();
  const all = useAtomValue(dishesAtom);
  const [ownDate] = useState(date);
  const shortened = useShortChoices(
    [
      ...all.filter((dish) => dish.date === ownDate),
      ...all.filter((dish) => dish.date !== ownDate),
    ],
    (dish) => ({ value: dish.id, label: joinWithDots(dish.name, formatDate(dish.date)) }),
    dishId,
    (id) => send({ kind: "choose-dish", dishId: id }),
    FIRST_DISHES,
  );
  return <Select label={t`Dish`} value={dishId} {...shortened} />;
}
