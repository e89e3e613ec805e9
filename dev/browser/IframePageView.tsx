import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import type { PageViewProps } from '@/services/webView/PageView';

const BRIDGE_SCRIPT = `<script>ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }</script>`;

async function fetchPage(assetId: number): Promise<string> {
  const html = await (await fetch(Asset.fromModule(assetId).uri)).text();
  return html.replace('<script>', `${BRIDGE_SCRIPT}<script>`);
}

export function IframePageView({ assetId, ref, onMessage }: PageViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const { data: html } = useQuery({ queryKey: ['iframePage', assetId], queryFn: () => fetchPage(assetId) });

  useImperativeHandle(ref, () => ({
    postMessage: (data) => iframeRef.current?.contentWindow?.postMessage(data, '*'),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return html && <iframe ref={iframeRef} srcDoc={html} style={{ flex: 1, minHeight: 0, border: 0 }} />;
}
