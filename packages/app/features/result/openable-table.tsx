import type { Result } from "@splitter/core";
import { Disclosure, DisclosureArrow, TextBlock } from "@splitter/ui";
import { type ReactNode, useState } from "react";
import { HouseholdDetails } from "./household-details";
import {
  type AccountProps,
  AccountRows,
  describeAccount,
  ParticipantTable,
} from "./participant-table";

/** The table on screen, where a tap on a line shows what its figures come from. */
export function OpenableTable({ result }: { result: Result }): ReactNode {
  return (
    <ParticipantTable
      result={result}
      renderAccount={(props) => <OpenableAccount {...props} calculation={result.calculation} />}
    />
  );
}

function OpenableAccount({
  calculation,
  ...props
}: AccountProps & Pick<Result, "calculation">): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Disclosure
        aria-label={describeAccount(props.account)}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="py-1"
      >
        <AccountRows {...props} arrow={<DisclosureArrow isOpen={isOpen} />} />
      </Disclosure>
      {isOpen && (
        <TextBlock size="sm">
          <HouseholdDetails calculation={calculation} household={props.account} />
        </TextBlock>
      )}
    </>
  );
}
