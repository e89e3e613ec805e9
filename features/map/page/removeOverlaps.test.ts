import { removeOverlaps } from './removeOverlaps';

const getBoxes = (left: number) => [{ left, top: 0, right: left + 10, bottom: 10 }];

it('keeps the earlier of two overlapping items', () => {
  expect(removeOverlaps([5, 0], getBoxes)).toEqual([5]);
});

it('keeps items that only touch', () => {
  expect(removeOverlaps([0, 10], getBoxes)).toEqual([0, 10]);
});

it('keeps an item that overlaps only a removed one', () => {
  expect(removeOverlaps([0, 6, 12], getBoxes)).toEqual([0, 12]);
});

it('removes an item when any of its boxes overlaps', () => {
  expect(removeOverlaps([[0], [50, 5]], (lefts) => lefts.flatMap(getBoxes))).toEqual([[0]]);
});
