import type { ReactNode } from 'react';
import type { CachedQuery } from '@/contexts/useCachedQuery';
import { FailureState } from './FailureState';
import { ScrollContent } from './ScrollContent';

interface QueryPlaceholderProps {
  query: CachedQuery<unknown>;
  skeleton: ReactNode;
  /** Content that does not depend on `query`. */
  header?: ReactNode;
}

/** A screen's content while `query` has no usable data. An entry that the screen cannot use counts as an error. */
export function QueryPlaceholder({ query, skeleton, header }: QueryPlaceholderProps): ReactNode {
  const failure = query.failure ?? (query.entry ? 'error' : null);
  return (
    <ScrollContent>
      {header}
      {failure ? <FailureState failure={failure} onRetry={query.refresh} /> : skeleton}
    </ScrollContent>
  );
}
