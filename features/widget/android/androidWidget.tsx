import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { type HomeWidget, WIDGET_NAME } from '@/services/widget/HomeWidget';
import { COLORS } from '@/theme';
import { AndroidLayout } from './AndroidLayout';

export const androidWidget: HomeWidget = {
  platform: 'android',
  // Android holds one picture, and runs the refresh task every `updatePeriodMillis` (app.json) to replace it.
  maxHourCount: 1,

  async publishEntries([entry]) {
    if (!entry) return;
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (size) => ({
        light: <AndroidLayout entry={entry} size={size} colors={COLORS.light} />,
        dark: <AndroidLayout entry={entry} size={size} colors={COLORS.dark} />,
      }),
    });
  },

  registerRefreshTask(refresh) {
    registerWidgetTaskHandler(async ({ widgetAction }) => {
      if (widgetAction !== 'WIDGET_DELETED') await refresh();
    });
  },

  requestPin: () => requestPinWidget({ widgetName: WIDGET_NAME }),
};
