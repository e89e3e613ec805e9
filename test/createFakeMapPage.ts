import { useEffect, useImperativeHandle } from 'react';
import type { MessageFromPage, MessageToPage } from '@/features/map/mapMessages';
import type { PageViewProps } from '@/services/webView/PageView';

/** Stands in for the map's page: records what it is sent, and answers each radar image as `imageResult` says. */
export function createFakeMapPage() {
  let messages: MessageToPage[] = [];
  let listener: PageViewProps['onMessage'] | undefined;
  let imageResult: 'load' | 'error' | 'stall' = 'load';

  function postToApp(message: MessageFromPage) {
    listener?.(JSON.stringify(message));
  }

  function receiveMessage(data: string) {
    const message: MessageToPage = JSON.parse(data);
    messages.push(message);
    if (message.type !== 'setRadar' || !message.overlay) return;
    if (imageResult === 'load') postToApp({ type: 'frameLoad', url: message.overlay.url });
    if (imageResult === 'error') postToApp({ type: 'frameError' });
  }

  function restartPage() {
    messages = [];
    postToApp({ type: 'ready' });
  }

  function PageView({ ref, onMessage }: PageViewProps) {
    useImperativeHandle(ref, () => ({ postMessage: receiveMessage }));
    useEffect(() => {
      listener = onMessage;
    });
    useEffect(restartPage, []);
    return null;
  }

  return {
    PageView,
    postToApp,
    restartPage,
    setImageResult: (result: typeof imageResult) => void (imageResult = result),
    getLastMessage: <Type extends MessageToPage['type']>(type: Type) =>
      messages.findLast(
        (message): message is Extract<MessageToPage, { type: Type }> => message.type === type,
      ),
  };
}
