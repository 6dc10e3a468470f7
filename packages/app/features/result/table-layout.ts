import { type CalcLine, formatYen } from "@splitter/core";

// Widths are in ems. React Native has no table, so they are estimated from the longest figure.
const DIGIT = 0.64;
const COMMA = 0.3;
const GUTTER = 0.6;
const RATIO_WIDTH = 2.7;
const RECEIVES_WIDTH = 4.3;
const PAYS_WIDTH = 3.2;
const SHORTEST_NAME_WIDTH = 5;
const USUAL_NAME_WIDTH = 6.5;

export type Columns = Record<"ratio" | "paid" | "share" | "balance", number> & {
  /** Whether "pays" or "receives" may stand beside its amount, and not always above it. */
  isLabelBeside: boolean;
};

function widthOf(yens: readonly number[]): number {
  const text = formatYen(Math.max(1000, ...yens.map(Math.abs)));
  return [...text].reduce((width, sign) => width + (sign === "," ? COMMA : DIGIT), GUTTER);
}

/** In points. Undefined when columns would leave the names no room. */
export function columnsFor(
  lines: readonly CalcLine[],
  tableWidth: number,
  fontSize: number,
): Columns | undefined {
  const paid = widthOf(lines.map((line) => line.paidYen));
  const share = widthOf(lines.map((line) => line.shareYen));
  const amount = widthOf(lines.map((line) => line.balanceYen));
  const room = tableWidth / fontSize - RATIO_WIDTH - paid - share;
  // Most people pay, so theirs are the rows to keep to one line.
  const owed = widthOf(lines.map((line) => Math.min(0, line.balanceYen)));
  const beside = [amount + RECEIVES_WIDTH, Math.max(amount, owed + PAYS_WIDTH)].find(
    (width) => room - width >= USUAL_NAME_WIDTH,
  );
  const balance = beside ?? Math.max(amount, RECEIVES_WIDTH + GUTTER);
  if (room - balance < SHORTEST_NAME_WIDTH) return undefined;
  return {
    ratio: RATIO_WIDTH * fontSize,
    paid: paid * fontSize,
    share: share * fontSize,
    balance: balance * fontSize,
    isLabelBeside: beside !== undefined,
  };
}
