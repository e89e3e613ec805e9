export interface FakeTaps<Data> {
  onTap: (handler: (data: Data) => void) => () => void;
  /** Before the app has started, this is the tap that launches it. */
  fireTap: (data: Data) => void;
}

/** Stands in for taps on system notifications. */
export function createFakeTaps<Data>(): FakeTaps<Data> {
  const pendingTaps: Data[] = [];
  let tapHandler: ((data: Data) => void) | null = null;

  return {
    onTap(handler) {
      tapHandler = handler;
      pendingTaps.splice(0).forEach((data) => handler(data));
      return () => {
        tapHandler = null;
      };
    },
    fireTap(data) {
      if (tapHandler) tapHandler(data);
      else pendingTaps.push(data);
    },
  };
}
