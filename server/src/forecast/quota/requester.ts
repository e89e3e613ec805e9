/**
 * Who needs the data. `job` is a scheduled push or the accuracy run. `background` is repeated work that can
 * be skipped, such as the rain check where there is no radar.
 */
export type Requester = { kind: 'user'; clientKey: string } | { kind: 'job' } | { kind: 'background' };

interface RequesterPolicy {
  /** A higher value leaves the queue first. */
  priority: number;
  /** The requester is refused once this share of a window's limit is spent, by anyone. */
  quotaShare: number;
}

export const REQUESTER_POLICIES: Record<Requester['kind'], RequesterPolicy> = {
  user: { priority: 2, quotaShare: 1 },
  job: { priority: 1, quotaShare: 0.8 },
  background: { priority: 0, quotaShare: 0.4 },
};
