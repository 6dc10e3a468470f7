import { t } from "@lingui/core/macro";
import { type DayOrDish, dishesAtom, underDays } from "@splitter/app/atoms/dishes";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { searchByName } from "@splitter/core";
import { EmptyState, List, type ListHandle, PotIcon, TextField, useTextScale } from "@splitter/ui";
import { useAtomValue } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { DayHeading } from "./day-heading";
import { DishRow } from "./dish-row";
import { RevealNewDish } from "./reveal-new-dish";

const ROW_HEIGHT = 78;
const BARS_HEIGHT = 200;

export function SearchableDishes(): ReactNode {
  const dishes = useAtomValue(dishesAtom);
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState("");
  const list = useRef<ListHandle<DayOrDish>>(null);
  const shown = underDays(searchByName(dishes, query));
  const isLong = dishes.length * ROW_HEIGHT * useTextScale() > height - BARS_HEIGHT;

  return (
    <>
      {(isLong || query !== "") && (
        <TextField
          label={t`Search dishes`}
          hideLabel
          placeholder={t`Search dishes`}
          enterKeyHint="search"
          className="px-4 pb-1"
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
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) =>
          item.kind === "day" ? (
            <DayHeading date={item.date} dishIds={item.dishIds} />
          ) : (
            <DishRow dish={item.dish} />
          )
        }
        ListHeaderComponent={<StorageNotice className="mb-2" />}
        ListEmptyComponent={
          query === "" ? null : (
            <EmptyState
              icon={PotIcon}
              title={t`No dish has that name`}
              message={t`Try fewer letters.`}
            />
          )
        }
      />
    </>
  );
}
