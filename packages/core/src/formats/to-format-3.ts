// The only code that knows how bills were told apart before they were stored.
import { billsOf } from "../bills/bill";
import type { Calculation, Collections, Draft, Payment, Settings } from "../model";
import type { OlderCalculation, OlderCollections, OlderSetup } from "./older-schemas";

/** Like every id made here, it is the same if the step runs again. */
const NEW_BILL_ID = "from-setup";

/** A calculation belongs to the bill of the one that replaced it, or that has all its dishes. */
function withBillIds(history: readonly OlderCalculation[]): Calculation[] {
  const billIds = new Map<string | undefined, string>();
  const later: OlderCalculation[] = [];
  for (const calculation of [...history].reverse()) {
    const { id, billId, dishIds } = calculation;
    const next =
      later.find(({ replacedIds }) => replacedIds?.includes(id)) ??
      later.find((other) => dishIds.every((dishId) => other.dishIds.includes(dishId)));
    billIds.set(id, billId ?? billIds.get(next?.id) ?? id);
    later.unshift(calculation);
  }
  return history.map(({ replacedIds, replacedTotalYen, ...calculation }) => ({
    ...calculation,
    billId: billIds.get(calculation.id) ?? calculation.id,
    ...(replacedTotalYen !== undefined &&
      !billIds.has(replacedIds?.at(-1)) && { replacedTotalYen }),
  }));
}

/** What counted as paid. A party that was saved twice offered each payment twice; it counts once. */
function paymentsIn(
  { calculations: history, settings }: OlderCollections,
  calculations: readonly Calculation[],
): Payment[] {
  const replacedIds = new Set(history.flatMap((older) => older.replacedIds ?? []));
  const keyOf = ({ billId, fromId, toId }: Payment): string => [billId, fromId, toId].join();
  let found: Payment[] = [];
  for (const { id, billId, createdAt, payments = [], transfers } of calculations) {
    if (replacedIds.has(id)) continue;
    const own = [...payments, ...transfers].flatMap(({ fromId, toId, amountYen }, index) =>
      (settings.setup?.paid[`${id}:${index}`] ?? index < payments.length)
        ? { id: `${id}-${index}`, billId, fromId, toId, amountYen, createdAt }
        : [],
    );
    const ownKeys = new Set(own.map(keyOf));
    found = [...found.filter((payment) => !ownKeys.has(keyOf(payment))), ...own];
  }
  return found.filter(({ fromId, toId, amountYen }) => amountYen > 0 && fromId !== toId);
}

function draftFrom(setup: OlderSetup, { settings, ingredients }: OlderCollections): Draft {
  const tickedIds = new Set(setup.dishIds);
  const buyerIds = new Set(
    ingredients.filter(({ dishId }) => tickedIds.has(dishId)).map(({ buyerId }) => buyerId),
  );
  const participants = Object.entries(setup.participants).map(([id, { presence, ...choices }]) => {
    const isUnsaid = !presence || (presence === "buyer" && buyerIds.has(id));
    return [id, isUnsaid ? choices : { ...choices, isListed: presence !== "removed" }];
  });
  return {
    dishIds: setup.dishIds,
    equalDishIds: [],
    chargedAgainIds: [],
    participants: Object.fromEntries(participants),
    roundingUnit: settings.lastRoundingUnit,
  };
}

/** The bill that the setup came from, or else the last one with all its dishes ticked. */
function findCorrected(
  { dishIds, party }: OlderSetup,
  { dishes }: OlderCollections,
  calculations: readonly Calculation[],
): Calculation | undefined {
  const storedIds = new Set(dishes.map(({ id }) => id));
  const isTicked = (id: string): boolean => dishIds.includes(id);
  let corrected: Calculation | undefined;
  for (const { standing, versions } of billsOf(calculations, []).values()) {
    const left = standing.dishIds.filter((id) => storedIds.has(id));
    const isOwn = versions.some(({ id }) => id === party?.savedId);
    if (isOwn && (left.length === 0 || left.some(isTicked))) return standing;
    if (left.length > 0 && left.every(isTicked)) corrected = standing;
  }
  return corrected;
}

function settingsFrom(data: OlderCollections, calculations: readonly Calculation[]): Settings {
  const { setup, dismissedUnread, ...settings } = data.settings;
  if (!setup) return dismissedUnread ? settings : data.settings;
  if (setup.party?.isFinished) return settings;
  const draft = draftFrom(setup, data);
  const corrected = findCorrected(setup, data, calculations);
  return corrected
    ? { ...settings, corrections: { [corrected.id]: draft } }
    : { ...settings, newBill: { billId: NEW_BILL_ID, draft } };
}

export function toFormat3(data: OlderCollections): Collections {
  const history = data.calculations;
  // Payments are written before calculations, so where those name their bills, both are done.
  if (history.every((older): older is Calculation => older.billId !== undefined))
    return { ...data, calculations: history, settings: settingsFrom(data, history) };

  const calculations = withBillIds(history);
  return {
    ...data,
    payments: paymentsIn(data, calculations),
    calculations,
    settings: settingsFrom(data, calculations),
  };
}
