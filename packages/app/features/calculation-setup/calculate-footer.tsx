import { links } from "@splitter/app/navigation/links";
import { countOf, formatYen, totalSpentYen } from "@splitter/core";
import { Button, Caption, FigureRow, LiveText, WrapRow } from "@splitter/ui";
import { router } from "expo-router";
import { atom, useAtomValue, useStore } from "jotai";
import { type ReactNode, useState } from "react";
import {
  absenteesAtom,
  membersAtom,
  requestAtom,
  spendingAtom,
  tickedDishesAtom,
} from "./setup-atoms";

const totalAtom = atom((get) => formatYen(totalSpentYen(get(spendingAtom))));

const summaryAtom = atom((get) => {
  const dishes = countOf(get(tickedDishesAtom).length, "dish", "dishes");
  const members = get(membersAtom).length;
  const everyone = members + get(absenteesAtom).length;
  const people = countOf(everyone, "person", "people");
  return `${dishes} · ${members < everyone ? `${members} of ${people}` : people}`;
});

const obstacleAtom = atom((get) => {
  const request = get(requestAtom);
  return request.ok ? undefined : request.message;
});

export function CalculateFooter({ onDone }: { onDone?: () => void }): ReactNode {
  const store = useStore();
  const summary = useAtomValue(summaryAtom);
  const total = useAtomValue(totalAtom);
  const obstacle = useAtomValue(obstacleAtom);
  // An obstacle is named once Calculate has met it, and until it is cleared.
  const [metObstacle, setMetObstacle] = useState<string>();
  if (metObstacle !== undefined && metObstacle !== obstacle) setMetObstacle(undefined);

  function calculate(): void {
    const request = store.get(requestAtom);
    if (request.ok) router.navigate(links.result(request.value));
    else setMetObstacle(request.message);
  }

  return (
    <>
      {metObstacle ? (
        <LiveText strong color="error" size="base">
          {metObstacle}
        </LiveText>
      ) : (
        <FigureRow figure={total}>
          <Caption>{summary}</Caption>
        </FigureRow>
      )}
      <WrapRow>
        <Button
          label="Calculate"
          variant={onDone ? "outline" : "solid"}
          className="grow"
          onPress={calculate}
        />
        {onDone && <Button label="Done" className="grow" onPress={onDone} />}
      </WrapRow>
    </>
  );
}
