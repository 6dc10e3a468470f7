import { dishesAtom } from "@splitter/app/atoms/dishes";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { type Dish, foldForSearch } from "@splitter/core";
import { EmptyState, List, type ListHandle, PotIcon, TextField } from "@splitter/ui";
import { useAtomValue } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { DishRow } from "./dish-row";
import { RevealNewDish } from "./reveal-new-dish";

const ROW_HEIGHT = 78;
const BARS_HEIGHT = 200;

export function SearchableDishes(): ReactNode {
  const dishes = useAtomValue(dishesAtom);
  const { height, fontScale } = useWindowDimensions();
  const [query, setQuery] = useState("");
  const [offeredId, setOfferedId] = useState<string>();
  const list = useRef<ListHandle<Dish>>(null);

  const search = foldForSearch(query);
  const shown = search ? dishes.filter(({ name }) => foldForSearch(name).includes(search)) : dishes;

  const isLong = dishes.length * ROW_HEIGHT * fontScale > height - BARS_HEIGHT;
  return (
    <>
      {(isLong || query !== "") && (
        <TextField
          label="Search dishes"
          hideLabel
          placeholder="Search dishes"
          enterKeyHint="search"
          className="px-4 pb-2"
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            list.current?.scrollToOffset({ offset: 0, animated: false });
          }}
        />
      )}
      <RevealNewDish shown={shown} list={list} onHidden={() => setQuery("")} />
      <List
        ref={list}
        data={shown}
        extraData={offeredId}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DishRow dish={item} offersDelete={item.id === offeredId} onOfferDelete={setOfferedId} />
        )}
        ListHeaderComponent={<StorageNotice className="mb-4" />}
        ListEmptyComponent={
          <EmptyState icon={PotIcon} title="No dish has that name" message="Try fewer letters." />
        }
      />
    </>
  );
}
