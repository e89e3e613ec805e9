import type { WidgetEntry } from '@copriti/core/widget';
import type { HomeWidget } from '@/services/widget/HomeWidget';

interface FakeWidget extends HomeWidget {
  /** The first entry of each publication, oldest first. */
  shownEntries: WidgetEntry[];
  runRefreshTask: () => Promise<void>;
}

/** Records what is published. Its Android launcher has no prompt for adding a widget. */
export function createFakeWidget(platform: HomeWidget['platform'] = 'ios'): FakeWidget {
  const shownEntries: WidgetEntry[] = [];
  let refreshTask: (() => Promise<void>) | undefined;

  return {
    platform,
    maxHourCount: 1,
    shownEntries,
    async publishEntries(entries) {
      shownEntries.push(...entries.slice(0, 1));
    },
    registerRefreshTask(refresh) {
      refreshTask = refresh;
    },
    runRefreshTask: async () => refreshTask?.(),
    requestPin: platform === 'android' ? async () => false : undefined,
  };
}
