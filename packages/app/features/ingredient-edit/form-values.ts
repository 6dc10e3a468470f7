import type { NamedParticipant } from "@splitter/app/atoms/participants";
import {
  accept,
  addTax,
  findByName,
  foldName,
  formatQuantity,
  type Ingredient,
  MAX_PRICE_YEN,
  type Parsed,
  PRICE_TOO_HIGH_MESSAGE,
  parseFoodName,
  parseParticipantName,
  parsePrice,
  parseQuantity,
  parseUnit,
  portionOf,
  refuse,
  type TaxPercent,
} from "@splitter/core";

/** The form as typed. */
export type FormValues = {
  dishId: string;
  name: string;
  price: string;
  /** The price came from a stored row, so it already includes any tax. */
  priceIsStored: boolean;
  /** Null until a chip is tapped for this row. */
  taxChoice: TaxPercent | null;
  bought: string;
  used: string;
  /** The part that a chip chose. The amount used follows the amount bought until it is typed over. */
  portion: number | null;
  unit: string;
  buyerId: string;
  newBuyer: string;
};

export type FormSurroundings = {
  roster: readonly NamedParticipant[];
  /** By folded name, since a new buyer has no id yet. */
  taxByBuyer: ReadonlyMap<string, TaxPercent>;
};

export function blankValues(dishId: string, buyerId: string): FormValues {
  const texts = { name: "", price: "", bought: "", used: "", unit: "", newBuyer: "" };
  return { ...texts, dishId, buyerId, priceIsStored: false, taxChoice: null, portion: null };
}

export function valuesOf(row: Ingredient): FormValues {
  return {
    ...blankValues(row.dishId, row.buyerId),
    name: row.name,
    price: String(row.priceYen),
    taxChoice: 0,
    bought: formatQuantity(row.purchasedQty),
    used: row.usedQty === row.purchasedQty ? "" : formatQuantity(row.usedQty),
    unit: row.unit,
  };
}

function readBought(text: string): Parsed<number> {
  const bought = text.trim() === "" ? accept(1) : parseQuantity(text);
  return bought.ok && bought.value === 0 ? refuse("Amount bought must be more than 0") : bought;
}

/** The text for the amount used, where a chip decides it. */
export function usedFromPortion({ bought, portion }: FormValues): string | undefined {
  if (portion === 1) return "";
  const whole = readBought(bought);
  return portion !== null && whole.ok ? formatQuantity(portionOf(whole.value, portion)) : undefined;
}

function readUsed(text: string, bought: Parsed<number>): Parsed<number> {
  if (text.trim() === "") return accept(bought.ok ? bought.value : 0);
  const used = parseQuantity(text);
  const isTooMuch = used.ok && bought.ok && used.value > bought.value;
  return isTooMuch ? refuse("Used amount can't exceed amount bought") : used;
}

function readPrice(text: string, tax: TaxPercent): Parsed<number> {
  const price = parsePrice(text);
  if (!price.ok) return price;
  const taxed = addTax(price.value, tax);
  return taxed > MAX_PRICE_YEN ? refuse(`${PRICE_TOO_HIGH_MESSAGE} with tax`) : accept(taxed);
}

type BuyerValues = Pick<FormValues, "buyerId" | "newBuyer">;

export function isBuyerTyped({ newBuyer }: BuyerValues): boolean {
  return newBuyer.trim() !== "";
}

/** The buyer, if they are on the roster. A typed name outranks the picker. */
export function findBuyer(
  values: BuyerValues,
  roster: readonly NamedParticipant[],
): NamedParticipant | undefined {
  return isBuyerTyped(values)
    ? findByName(roster, values.newBuyer)
    : roster.find(({ id }) => id === values.buyerId);
}

function readBuyer(values: BuyerValues, roster: readonly NamedParticipant[]): Parsed<string> {
  const known = findBuyer(values, roster);
  if (known) return accept(known.name);
  return isBuyerTyped(values) ? parseParticipantName(values.newBuyer) : refuse("Say who bought it");
}

type TextReadings = Record<"name" | "unit" | "buyer", Parsed<string>>;
type NumberReadings = Record<"price" | "bought" | "used", Parsed<number>>;
export type Reading = TextReadings & NumberReadings & { tax: TaxPercent };

/** What each field means. Both the live preview and Save go by this. */
export function readForm(values: FormValues, { roster, taxByBuyer }: FormSurroundings): Reading {
  const buyer = readBuyer(values, roster);
  const carriedTax = buyer.ok && !values.priceIsStored && taxByBuyer.get(foldName(buyer.value));
  const tax = values.taxChoice ?? (carriedTax || 0);
  const bought = readBought(values.bought);
  return {
    name: parseFoodName(values.name),
    price: readPrice(values.price, tax),
    tax,
    bought,
    used: readUsed(values.used, bought),
    unit: parseUnit(values.unit),
    buyer,
  };
}
