import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createWidget } from 'expo-widgets';
import { type HomeWidget, WIDGET_NAME } from '@/services/widget/HomeWidget';
import { IosLayout } from './IosLayout';
import { buildLayoutProps } from './layoutProps';
import { copyMissingLayers } from './portraitLayers';

const REFRESH_TASK_NAME = 'refresh-widget';
const REFRESH_MIN_INTERVAL_MINUTES = 60;

const widget = createWidget(WIDGET_NAME, IosLayout);

export const iosWidget: HomeWidget = {
  platform: 'ios',
  // WidgetKit renders every entry in advance, within the extension's memory limit.
  maxHourCount: 48,

  async publishEntries(entries) {
    // The timeline goes first, so that a failed copy costs only the portrait.
    widget.updateTimeline(
      entries.map((entry) => ({ date: new Date(entry.time), props: buildLayoutProps(entry) })),
    );
    const copiedLayerCount = await copyMissingLayers();
    if (copiedLayerCount > 0) widget.reload();
  },

  registerRefreshTask(refresh) {
    defineTask(REFRESH_TASK_NAME, async () => {
      await refresh();
      return BackgroundTaskResult.Success;
    });
    registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_MIN_INTERVAL_MINUTES }).catch(
      (error: unknown) => console.warn(`Registering the task ${REFRESH_TASK_NAME} failed.`, error),
    );
  },
};
