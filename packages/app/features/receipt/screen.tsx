import { plural, t } from "@lingui/core/macro";
import { purchaseBookAtom } from "@splitter/app/atoms/ingredients";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import { DeadEnd } from "@splitter/app/components/dead-end";
import { ERROR_DELAY_MS } from "@splitter/app/forms/form-text-field";
import { useFirstFew } from "@splitter/app/hooks/use-first-few";
import { links } from "@splitter/app/navigation/links";
import { formatDay, joinWithDots } from "@splitter/app/wording/formats";
import { describeInputProblem } from "@splitter/app/wording/input-problems";
import {
  formatYen,
  linesOfLastMatch,
  linesToMatch,
  type Purchase,
  planMatch,
  purchaseIdOf,
  sumOfPrices,
  withIds,
  withoutIds,
} from "@splitter/core";
import {
  Button,
  CardRow,
  FigureRow,
  FormScroll,
  Page,
  ShowMore,
  Text,
  TextField,
} from "@splitter/ui";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import { LineRow } from "./line-row";
import { MatchFooter } from "./match-footer";

const LINE_HEIGHT = 61;

/** `row` is the one whose form this was opened from. */
type Params = { buyer?: string; date?: string; row?: string };

function idOf([first]: Purchase): string {
  return purchaseIdOf(first);
}

export function ReceiptScreen(): ReactNode {
  const { buyer = "", date = "", row } = useLocalSearchParams<Params>();
  const lines = linesToMatch(useAtomValue(purchaseBookAtom), buyer, date);
  const name = useAtomValue(nameOfAtom)(buyer);
  if (lines.length === 0) {
    return (
      <DeadEnd
        pageTitle={t`Receipt`}
        title={t`No lines yet`}
        message={t`This buyer's ingredients for the day are listed here once they are saved.`}
        wayBack={{ label: t`Back`, onPress: () => router.dismiss() }}
      />
    );
  }
  return (
    <Page
      title={t`Receipt`}
      subtitle={joinWithDots(name, formatDay(date))}
      onBack={() => router.dismiss()}
    >
      <ReceiptForm key={`${buyer} ${date}`} lines={lines} openRowId={row} />
    </Page>
  );
}

function ReceiptForm({ lines, openRowId }: { lines: Purchase[]; openRowId?: string }): ReactNode {
  const book = useAtomValue(purchaseBookAtom);
  // It opens as the last match left it.
  const [matched] = useState(() => linesOfLastMatch(lines));
  const [untickedIds, setUntickedIds] = useState(() =>
    matched ? withoutIds(lines.map(idOf), matched.map(idOf)) : [],
  );
  const [text, setText] = useState(matched ? String(sumOfPrices(matched)) : "");
  // A problem shows after a pause in typing, or once Match has met it.
  const [checkedText, setCheckedText] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => text !== "" && setCheckedText(text), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const input = useRef<TextInput>(null);

  const ticked = lines.filter((line) => !untickedIds.includes(idOf(line)));
  const plan = planMatch(ticked, text, book);
  const count = ticked.length;
  const drawn = useFirstFew(lines, 5);

  function open(line: Purchase): void {
    if (line.some(({ id }) => id === openRowId)) router.dismiss();
    else router.push(links.receiptLine(line[0].id));
  }
  function showProblem(): void {
    setCheckedText(text);
    input.current?.focus();
  }

  return (
    <FormScroll footer={<MatchFooter plan={plan} onProblem={showProblem} />}>
      {/* Room is kept for the lines to come, so that the total below them does not jump. */}
      <View style={{ paddingBottom: (lines.length - drawn.length) * LINE_HEIGHT }}>
        <ShowMore
          items={drawn}
          firstCount={50}
          renderItem={(line) => {
            const [first] = line;
            const isTicked = ticked.includes(line);
            return (
              <CardRow key={first.id} isFirst={line === lines[0]} isLast={line === lines.at(-1)}>
                <LineRow
                  line={line}
                  priceYen={(plan.rows.find(({ id }) => id === first.id) ?? first).priceYen}
                  isTicked={isTicked}
                  onToggle={() =>
                    setUntickedIds((ids) => (isTicked ? withIds : withoutIds)(ids, [idOf(line)]))
                  }
                  onOpen={() => open(line)}
                />
              </CardRow>
            );
          }}
        />
      </View>
      <FigureRow figure={formatYen(plan.sumYen)}>
        <Text>{plural(count, { one: "# line comes to", other: "# lines come to" })}</Text>
      </FigureRow>
      <TextField
        ref={input}
        label={t`Printed total`}
        numeric
        takesLetters
        prefix="¥"
        enterKeyHint="done"
        value={text}
        error={
          !plan.total.ok && checkedText === text ? describeInputProblem(plan.total) : undefined
        }
        note={
          plan.total.ok &&
          String(plan.total.value) !== text.trim() && (
            <Text
              size="sm"
              strong
              tabular
              className="mr-auto"
            >{`= ${formatYen(plan.total.value)}`}</Text>
          )
        }
        onChangeText={setText}
      />
      {count < lines.length && (
        <Button
          label={t`Tick the other lines instead`}
          variant="ghost"
          compact
          className="-mt-2"
          onPress={() => {
            setUntickedIds(ticked.map(idOf));
            setText("");
          }}
        />
      )}
    </FormScroll>
  );
}
