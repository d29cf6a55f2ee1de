import { selectCollapsedItems } from './collapsedItems';

it('selects the first items when none is pinned', () => {
  expect(selectCollapsedItems([1, 2, 3, 4, 5], 3)).toEqual([1, 2, 3]);
});

it('does not repeat a pinned item that is among the first', () => {
  expect(selectCollapsedItems([1, 2, 3, 4, 5], 3, (item) => item === 2)).toEqual([1, 2, 3]);
});

it('replaces the last item with a pinned item beyond the count', () => {
  expect(selectCollapsedItems([1, 2, 3, 4, 5], 3, (item) => item === 4)).toEqual([1, 2, 4]);
});
