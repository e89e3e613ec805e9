export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Keeps each item whose boxes overlap none of an earlier kept item. */
export function removeOverlaps<Item>(items: readonly Item[], getBoxes: (item: Item) => Box[]): Item[] {
  const keptBoxes: Box[] = [];
  return items.filter((item) => {
    const boxes = getBoxes(item);
    const isFree = boxes.every((box) => !keptBoxes.some((keptBox) => areOverlapping(box, keptBox)));
    if (isFree) keptBoxes.push(...boxes);
    return isFree;
  });
}
