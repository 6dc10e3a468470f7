import { type CalcLine, formatYen } from "@splitter/core";

// Widths are in ems. React Native has no table, so they are estimated from the longest figure.
const DIGIT = 0.64;
const COMMA = 0.3;
const GUTTER = 0.6;
const RATIO_WIDTH = 2.7;
/** Fits "receives". */
const LABEL_WIDTH = 4.3;
const SHORTEST_NAME_WIDTH = 5;
const USUAL_NAME_WIDTH = 6.5;

export type Columns = Record<"ratio" | "paid" | "share" | "balance", number> & {
  /** Whether "pays" or "receives" stands beside its amount, and not above it. */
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
  const isLabelBeside = room - amount - LABEL_WIDTH >= USUAL_NAME_WIDTH;
  const balance = isLabelBeside ? amount + LABEL_WIDTH : Math.max(amount, LABEL_WIDTH + GUTTER);
  if (room - balance < SHORTEST_NAME_WIDTH) return undefined;
  const spare = room - balance > USUAL_NAME_WIDTH + 2 ? GUTTER : 0;
  return {
    ratio: RATIO_WIDTH * fontSize,
    paid: (paid + spare) * fontSize,
    share: (share + spare) * fontSize,
    balance: balance * fontSize,
    isLabelBeside,
  };
}
