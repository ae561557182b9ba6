export interface Ranked<Item> {
  item: Item;
  rank: number;
}

/** Sorts `items` best first. Items that `compare` finds equal share a rank: 1, 2, 2, 4. */
export function rankItems<Item>(
  items: readonly Item[],
  compare: (left: Item, right: Item) => number,
): Ranked<Item>[] {
  const ranking: Ranked<Item>[] = [];
  for (const item of [...items].sort(compare)) {
    const previous = ranking.at(-1);
    const isTied = previous !== undefined && compare(previous.item, item) === 0;
    ranking.push({ item, rank: isTied ? previous.rank : ranking.length + 1 });
  }
  return ranking;
}
