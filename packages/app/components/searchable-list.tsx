import { t } from "@lingui/core/macro";
import {
  EmptyState,
  Icon,
  List,
  type ListHandle,
  type ListProps,
  SearchIcon,
  TextField,
  useTextScale,
} from "@splitter/ui";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { useWindowDimensions } from "react-native";

const BARS_HEIGHT = 200;

export type Search = { query: string; onQueryChange: (query: string) => void };

type SearchableListProps<Item> = ListProps<Item> &
  Search & {
    label: string;
    placeholder: string;
    /** About how tall the list is without a search, at the usual text size. */
    fullHeight: number;
  };

/** A list of what a search found. The field appears once the list outgrows the screen. */
export function SearchableList<Item>({
  query,
  onQueryChange,
  label,
  placeholder,
  fullHeight,
  ref,
  ListEmptyComponent,
  ...listProps
}: SearchableListProps<Item>): ReactNode {
  const list = useRef<ListHandle<Item>>(null);
  useImperativeHandle(ref, () => list.current as ListHandle<Item>);
  const isLong = fullHeight * useTextScale() > useWindowDimensions().height - BARS_HEIGHT;
  return (
    <>
      {(isLong || query !== "") && (
        <TextField
          label={label}
          hideLabel
          placeholder={placeholder}
          leading={<Icon glyph={SearchIcon} color="subtle" className="-mr-1 pl-3" />}
          enterKeyHint="search"
          className="px-4 pb-2"
          value={query}
          onChangeText={(text) => {
            onQueryChange(text);
            list.current?.scrollToOffset({ offset: 0, animated: false });
          }}
        />
      )}
      <List
        {...listProps}
        ref={list}
        ListEmptyComponent={
          query === "" ? (
            ListEmptyComponent
          ) : (
            <EmptyState
              icon={SearchIcon}
              title={t`Nothing matches`}
              message={t`Try fewer letters, a month or a year.`}
            />
          )
        }
      />
    </>
  );
}
