import { calculationsAtom, deleteBillAtom, undoPaymentAtom } from "@splitter/app/atoms/bills";
import { deleteDishAtom, dishesAtom } from "@splitter/app/atoms/dishes";
import {
  addByNameAtom,
  chooseRoundingUnitAtom,
  startOverAtom,
} from "@splitter/app/atoms/draft-actions";
import { deleteParticipantAtom, rosterAtom } from "@splitter/app/atoms/participants";
import { damagesAtom } from "@splitter/app/atoms/stored/damage";
import { Refusal } from "@splitter/app/atoms/stored/refusal";
import {
  removeParticipant,
  setEqual,
  setHad,
  setPaysWith,
  setRatioText,
  stillOwed,
  untickDishes,
} from "@splitter/core";
import { seededIntegers } from "../sample-store";
import { createOrganiser, NAMES } from "./organiser";

/** What is left of each household's balance once these have changed hands. */
function balancesAfter({ lines }, transfers) {
  const headOf = (id) => lines.find((line) => line.participantId === id).paysWithId ?? id;
  const left = new Map(lines.map((line) => [line.participantId, line.balanceYen]));
  for (const { fromId, toId, amountYen } of transfers) {
    left.set(headOf(fromId), left.get(headOf(fromId)) + amountYen);
    left.set(headOf(toId), left.get(headOf(toId)) - amountYen);
  }
  return [...left.values()].filter((yen) => yen !== 0);
}

/** Checks the bills after every step, and gives the answers and states that it met. */
function walk(seed) {
  const below = seededIntegers(seed * 7919);
  const anyOf = (items) => items[below(items.length)];
  const me = createOrganiser();
  const savedTexts = new Map();
  const chargedAgainIds = new Set();
  const met = new Set();

  /** By bill id, with "undefined" for the new bill: its draft's figures and what has been paid. */
  const money = () =>
    Object.fromEntries(
      [{}, ...me.bills()].map(({ id, versions, payments }) => [
        id,
        JSON.stringify([me.draft(id).calculation(), versions?.length, payments]),
      ]),
    );

  for (let serial = 0; serial < 300; serial += 1) {
    const bill = anyOf([undefined, ...me.bills().slice(0, 2)]);
    const draft = me.draft(bill?.id);
    const dish = anyOf(me.get(dishesAtom));
    const [one, other] = [0, 1].map(() => anyOf(draft.listed()));
    const before = money();
    // The bills and drafts that the step may change. Dishes and people are shared by all drafts.
    const touched = [String(bill?.id)];
    const shared = (step) => () => {
      const owed = () => me.bills().map(({ id }) => me.owed(id));
      const owedBefore = owed();
      touched.push(...Object.keys(before));
      step();
      expect(owed()).toEqual(owedBefore);
    };

    function answer(step) {
      const answers = Object.keys(step).filter((key) => typeof step[key] === "function");
      if (step.kind === "show-result") draft.save();
      const choice = answers.length > 0 && anyOf([...answers, ...answers, undefined]);
      if (!choice) return;
      met.add(choice);
      if (choice === "chargeAgain") for (const { id } of step.dishes) chargedAgainIds.add(id);
      if (choice === "startNew") touched.push("undefined");
      answer(step[choice]());
    }
    const cook = shared(() =>
      me.cook(`d${serial}`, `2026-03-1${below(3)}`, anyOf("ABC"), 100 + below(3000)),
    );
    const calculate = () => draft.calculation() && answer(draft.calculate());
    const tick = () => dish && answer(draft.tick(dish.id));
    const pay = () => {
      const [from, to] = [0, 1].map(() => anyOf(bill?.standing.lines ?? [])?.participantId);
      if (from !== to) me.pay(bill.id, from, to, 1 + below(2000));
    };
    const addByName = () => me.set(addByNameAtom, draft.which, anyOf(NAMES));
    const isOnRoster = (name) => me.get(rosterAtom).some((person) => person.name === name);

    try {
      anyOf([
        ...[cook, cook, tick, tick, tick, calculate, calculate, calculate, pay, pay, pay],
        ...Array(3).fill(NAMES.every(isOnRoster) ? addByName : shared(addByName)),
        shared(
          () => dish && me.buy(dish.id, anyOf([dish.id, `r${serial}`]), anyOf("ABC"), below(999)),
        ),
        shared(() => dish && me.set(deleteDishAtom, dish.id)),
        shared(() => me.set(deleteParticipantAtom, anyOf(me.get(rosterAtom)) ?? {})),
        () =>
          answer(
            draft.tick(
              ...me
                .get(dishesAtom)
                .filter(({ date }) => date === dish.date)
                .map(({ id }) => id),
            ),
          ),
        () => draft.edit(untickDishes, [anyOf(draft.calculation()?.dishIds ?? [])]),
        () => one && draft.edit(setRatioText, one.id, String(below(6) / 2)),
        () => one && draft.edit(removeParticipant, one.id),
        () => one && dish && draft.edit(setHad, one.id, dish.id, below(2) === 0),
        () => one !== other && draft.edit(setPaysWith, one.id, anyOf([other.id, null])),
        () => dish && draft.edit(setEqual, dish.id, below(2) === 0),
        () => me.set(chooseRoundingUnitAtom, draft.which, anyOf([1, 50, 1000])),
        () => me.set(startOverAtom, draft.which),
        () => me.set(undoPaymentAtom, anyOf(bill?.payments ?? [])?.id),
        () => bill && below(3) === 0 && me.set(deleteBillAtom, bill.id),
        () => {
          touched.pop();
          me.restart();
        },
      ])();
    } catch (error) {
      if (!(error instanceof Refusal) || error.message === "bill-changed") throw error;
    }

    const after = money();
    expect(
      Object.keys(before).filter((id) => before[id] !== after[id] && !touched.includes(id)),
    ).toEqual([]);
    for (const calculation of me.get(calculationsAtom)) {
      const text = JSON.stringify(calculation);
      if (savedTexts.get(calculation.id) !== text)
        expect(savedTexts.get(calculation.id)).toBeUndefined();
      savedTexts.set(calculation.id, text);
    }
    const twice = (items) => items.filter((item, index) => items.indexOf(item) < index);
    for (const { standing, payments, versions } of me.bills()) {
      expect(balancesAfter(standing, [...payments, ...stillOwed(standing, payments)])).toEqual([]);
      expect(twice(standing.lines.map((line) => line.nameSnapshot))).toEqual([]);
      if (versions.length > 1 && standing.payments) met.add("paid and corrected");
    }
    const charged = me.bills().flatMap(({ standing }) => standing.dishIds);
    expect(twice(charged).filter((id) => !chargedAgainIds.has(id))).toEqual([]);
    expect(me.get(damagesAtom)).toEqual([]);
  }
  return [...met];
}

test("no step of a random walk charges anyone twice, or touches another bill", () => {
  expect(new Set([1, 2, 3, 4, 5, 6].flatMap(walk))).toEqual(
    new Set(["add", "chargeAgain", "correctThat", "correctThis", "paid and corrected", "startNew"]),
  );
});
