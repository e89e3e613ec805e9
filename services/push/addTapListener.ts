import * as Notifications from 'expo-notifications';

/**
 * Reports the taps whose data `parseData` accepts, starting with the one that launched the app, and leaves
 * the rest to other listeners. Returns a function that unsubscribes.
 */
export function addTapListener<Data>(
  parseData: (value: unknown) => Data | undefined,
  handler: (data: Data) => void,
): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const data = parseData(response?.notification.request.content.data);
    if (data === undefined) return;
    Notifications.clearLastNotificationResponse();
    handler(data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
