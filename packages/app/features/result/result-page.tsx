import { dishStateAtom } from "@splitter/app/atoms/dishes";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { markDishName } from "@splitter/app/wording/sharing";
import {
  Disclosure,
  DisclosureArrow,
  Notice,
  Page,
  Text,
  TextBlock,
  TYPE_SCALE,
  useContentWidth,
  useTextScale,
} from "@splitter/ui";
import { type Href, router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { DishesCard } from "./dishes-card";
import { ParticipantDetails } from "./participant-details";
import {
  describeParticipant,
  ParticipantFigures,
  type ParticipantProps,
  ParticipantTable,
} from "./participant-table";
import { PaymentsCard } from "./payments-card";
import { ResultActions, type ResultActionsProps } from "./result-actions";
import { Summary } from "./summary";
import { columnsFor } from "./table-layout";
import { TransfersCard } from "./transfers-card";
import { type Bill, footnotesOf } from "./words";

/** Beside each name, on the screen only. */
const ARROW_WIDTH = 18;

type ResultPageProps = ResultActionsProps & { title: string; back: Href; warning?: string };

export function ResultPage({
  title,
  back,
  warning,
  bill: unmarked,
  ...actions
}: ResultPageProps): ReactNode {
  const stateOf = useAtomValue(dishStateAtom);
  const dishes = unmarked.dishes.map((dish) => ({
    ...dish,
    name: markDishName(dish.name, stateOf(dish.dishId)),
  }));
  const bill = { ...unmarked, dishes };
  const columns = columnsFor(
    bill.lines,
    useContentWidth() - ARROW_WIDTH,
    TYPE_SCALE.xs.fontSize * useTextScale(),
  );
  const scrollView = useRef<ScrollView>(null);
  const heightAboveTransfers = useRef(0);

  return (
    <Page title={title} onBack={() => router.dismissTo(back)}>
      <ScrollView ref={scrollView} contentContainerClassName="gap-2 px-4 pb-4">
        <TextBlock size="sm">
          <View
            className="gap-2"
            onLayout={({ nativeEvent }) => {
              heightAboveTransfers.current = nativeEvent.layout.height;
            }}
          >
            <StorageNotice />
            {warning && <Notice message={warning} />}
            <Summary
              report={bill}
              onShowTransfers={() =>
                scrollView.current?.scrollTo({ y: heightAboveTransfers.current })
              }
            />
            <TextBlock size="xs">
              <ParticipantTable
                lines={bill.lines}
                columns={columns}
                renderParticipant={(participant) => (
                  <OpenableParticipant {...participant} bill={bill} />
                )}
              />
            </TextBlock>
          </View>
          <TransfersCard bill={bill} density="roomy" />
          <PaymentsCard report={bill} />
          <DishesCard report={bill} firstCount={20} />
          <Text size="2xs" color="subtle">
            {footnotesOf(bill).join("\n")}
          </Text>
        </TextBlock>
      </ScrollView>
      <ResultActions bill={bill} {...actions} />
    </Page>
  );
}

function OpenableParticipant({
  bill,
  ...participant
}: ParticipantProps & { bill: Bill }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Disclosure
        aria-label={describeParticipant(participant)}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="-my-0.5"
      >
        <ParticipantFigures {...participant} arrow={<DisclosureArrow isOpen={isOpen} />} />
      </Disclosure>
      {isOpen && (
        <TextBlock size="sm">
          <ParticipantDetails
            report={bill}
            line={participant.line}
            household={participant.household}
          />
        </TextBlock>
      )}
    </>
  );
}
