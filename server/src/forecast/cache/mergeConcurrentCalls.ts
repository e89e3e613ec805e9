import type { Cell } from './cell';

type CellTask<Args extends unknown[]> = (cells: Cell[], ...args: Args) => Promise<void>;

/** Wraps `task` so that a cell already being processed is awaited instead of processed again. */
export function mergeConcurrentCalls<Args extends unknown[]>(task: CellTask<Args>): CellTask<Args> {
  const pendingTasks = new Map<string, Promise<void>>();

  return async (cells, ...args) => {
    const newCells = new Map(
      cells.filter((cell) => !pendingTasks.has(cell.cacheKey)).map((cell) => [cell.cacheKey, cell]),
    );
    if (newCells.size > 0) {
      const pendingTask = task([...newCells.values()], ...args).finally(() => {
        for (const cacheKey of newCells.keys()) pendingTasks.delete(cacheKey);
      });
      for (const cacheKey of newCells.keys()) pendingTasks.set(cacheKey, pendingTask);
    }
    await Promise.all(cells.flatMap((cell) => pendingTasks.get(cell.cacheKey) ?? []));
  };
}
