/** An exact number with a positive denominator. The functions here return lowest terms. */
export type Fraction = { readonly top: bigint; readonly bottom: bigint };

export function fraction(top: bigint, bottom: bigint = 1n): Fraction {
  let divisor = bottom;
  let rest = top < 0n ? -top : top;
  while (rest !== 0n) [divisor, rest] = [rest, divisor % rest];
  return { top: top / divisor, bottom: bottom / divisor };
}

export function add(a: Fraction, b: Fraction): Fraction {
  return fraction(a.top * b.bottom + b.top * a.bottom, a.bottom * b.bottom);
}

export function subtract(a: Fraction, b: Fraction): Fraction {
  return add(a, { top: -b.top, bottom: b.bottom });
}

export function multiply(a: Fraction, b: Fraction): Fraction {
  return fraction(a.top * b.top, a.bottom * b.bottom);
}

/** The divisor must be positive. */
export function divide(a: Fraction, b: Fraction): Fraction {
  return fraction(a.top * b.bottom, a.bottom * b.top);
}

function powerOfTen(exponent: number): bigint {
  return BigInt(`1${"0".repeat(exponent)}`);
}

/** Reads "12.5" or "1.25e-7". */
export function fromDecimal(text: string): Fraction {
  const [digits = "", exponent = "0"] = text.split("e");
  const [whole = "", decimals = ""] = digits.split(".");
  const places = decimals.length - Number(exponent);
  return fraction(
    BigInt(whole + decimals) * powerOfTen(Math.max(0, -places)),
    powerOfTen(Math.max(0, places)),
  );
}

const DECIMAL_SCALE: bigint = powerOfTen(40);

/** Goes through decimal text, since either half may be too large for a double to hold. */
export function toNumber({ top, bottom }: Fraction): number {
  return Number(`${(top * DECIMAL_SCALE) / bottom}e-40`);
}

/** Whether a person could have typed this number as a decimal. */
export function isShortDecimal(value: number): boolean {
  return Number(value.toPrecision(12)) === value;
}

/** The fraction that a stored quantity stands for: 0.7 is 7/10, 0.3333333333333333 is 1/3. */
export function fromQuantity(value: number): Fraction {
  if (Number.isInteger(value)) return { top: BigInt(value), bottom: 1n };
  // Most quantities have a few decimals, and need no trip through text.
  const thousandths = Math.round(value * 1000);
  if (thousandths / 1000 === value) return fraction(BigInt(thousandths), 1000n);
  const written = fromDecimal(String(value));
  if (isShortDecimal(value)) return written;

  // The first continued-fraction convergent that is stored as this very number.
  let { top: dividend, bottom: divisor } = written;
  let before = { top: 0n, bottom: 1n };
  let latest = { top: 1n, bottom: 0n };
  while (divisor !== 0n) {
    const term = dividend / divisor;
    [dividend, divisor] = [divisor, dividend % divisor];
    [before, latest] = [
      latest,
      { top: term * latest.top + before.top, bottom: term * latest.bottom + before.bottom },
    ];
    if (Number(latest.top) / Number(latest.bottom) === value) break;
  }
  return latest;
}
