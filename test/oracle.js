// The settlement rule written again, the slow and obvious way, on a fraction library.
import Fraction from "fraction.js";

const ZERO = new Fraction(0);
const sum = (fractions) => fractions.reduce((total, next) => total.add(next), ZERO);
const wholeOf = (fraction) => Number(fraction.s * fraction.n) + 0;

function nearest(fraction, unit) {
  const size = fraction.abs().div(unit).add(1, 2).floor().mul(unit);
  return wholeOf(fraction.lt(0) ? size.neg() : size);
}

/** Quantities are [numerator, denominator] pairs, so nothing here guesses them from a double. */
export function settleByFractions({ ingredients, participants, roundingUnit: unit }) {
  const cost = (row) =>
    new Fraction(...row.used).div(new Fraction(...row.bought)).mul(row.priceYen);
  const paid = participants.map(({ id }) =>
    sum(ingredients.filter((row) => row.buyerId === id).map(cost)),
  );
  const total = sum(paid);
  const ratios = sum(participants.map(({ ratio }) => new Fraction(ratio * 2, 2)));

  const people = participants.map(({ id, ratio }, place) => {
    const share = total.mul(ratio * 2, 2).div(ratios);
    const exact = paid[place].sub(share);
    return { id, place, paid: paid[place], share, exact, yen: nearest(exact, unit) };
  });
  const first = (order) => [...people].sort(order)[0];
  const excess = () => people.reduce((all, { yen }) => all + yen, 0);

  while (excess() > 0) {
    first((a, b) => b.yen - a.yen || a.exact.compare(b.exact) || b.place - a.place).yen -= unit;
  }
  while (excess() < 0) {
    first(
      (a, b) =>
        b.exact.sub(b.yen).compare(a.exact.sub(a.yen)) ||
        b.exact.lt(0) - a.exact.lt(0) ||
        b.exact.abs().compare(a.exact.abs()) ||
        b.place - a.place,
    ).yen += unit;
  }
  const lines = people.map((person) => ({
    paid: nearest(person.paid, 1),
    share: nearest(person.share, 1),
    balance: person.yen,
    shift: nearest(person.exact.neg().add(person.yen), 1),
  }));

  const transfers = [];
  while (people.some(({ yen }) => yen !== 0)) {
    const payer = first((a, b) => a.yen - b.yen || a.place - b.place);
    const receiver = first((a, b) => b.yen - a.yen || a.place - b.place);
    const amountYen = Math.min(-payer.yen, receiver.yen);
    transfers.push({ fromId: payer.id, toId: receiver.id, amountYen });
    payer.yen += amountYen;
    receiver.yen -= amountYen;
  }
  return { totalYen: nearest(total, 1), lines, transfers };
}
