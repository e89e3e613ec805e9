import { ANDROID_CHANNEL_IDS, type AndroidChannelId } from '@copriti/core/notifications';
import { SECOND_MS } from '@copriti/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { ApiClient } from '../api/apiClient';
import type { PushGateway, PushPermission, PushRegistration, ReceivedPush } from './PushGateway';
import { addTapListener } from './addTapListener';
import { parsePushData } from './parsePushData';
import { createSubscriptionWriter } from './subscriptionWriter';

const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;

/** `HIGH` shows a banner, `DEFAULT` only plays a sound, and `LOW` does neither. */
const CHANNEL_IMPORTANCES: Record<AndroidChannelId, Notifications.AndroidImportance> = {
  rainSoon: Notifications.AndroidImportance.HIGH,
  alert: Notifications.AndroidImportance.HIGH,
  morningTip: Notifications.AndroidImportance.DEFAULT,
  fridayOuting: Notifications.AndroidImportance.DEFAULT,
  freshSnow: Notifications.AndroidImportance.DEFAULT,
  silent: Notifications.AndroidImportance.LOW,
};

function toPermission({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  // Android 13 reports the status `denied` even before its first prompt.
  return canAskAgain ? 'requestable' : 'denied';
}

function toReceivedPush({ request: { content } }: Notifications.Notification): ReceivedPush | null {
  const { title, body } = content;
  const data = parsePushData(content.data);
  return title && body && data ? { title, body, data } : null;
}

function register(): Promise<PushRegistration> {
  return new Promise((resolve, reject) => {
    // On iOS the token request never settles while APNs is unreachable.
    const timeoutId = setTimeout(
      () => reject(new Error(`No device token within ${TOKEN_TIMEOUT_MS} ms`)),
      TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      .then(({ type, data }) => resolve({ pushToken: data, platform: type === 'ios' ? 'ios' : 'android' }))
      .catch(reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export function createDevicePushGateway(api: ApiClient): PushGateway {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShownByApp = toReceivedPush(notification) !== null;
      return {
        shouldShowBanner: !isShownByApp,
        shouldPlaySound: !isShownByApp,
        shouldShowList: true,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),
    register,
    schedule: createSubscriptionWriter(api, AsyncStorage, register),

    async setChannels(channelNames) {
      if (Platform.OS !== 'android') return;
      for (const channelId of ANDROID_CHANNEL_IDS) {
        await Notifications.setNotificationChannelAsync(channelId, {
          name: channelNames[channelId],
          importance: CHANNEL_IMPORTANCES[channelId],
        });
      }
    },

    onTokenChange(handler) {
      let knownToken: string | undefined;
      // The event also follows every `register()`, with an unchanged token.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (knownToken !== undefined && data !== knownToken) handler(data);
        knownToken = data;
      });
      return () => subscription.remove();
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const push = toReceivedPush(notification);
        if (push) handler(push);
      });
      return () => subscription.remove();
    },

    onTap: (handler) => addTapListener(parsePushData, handler),
  };
}
