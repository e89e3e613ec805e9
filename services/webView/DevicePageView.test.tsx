import { runInNewContext } from 'node:vm';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { DevicePageView } from './DevicePageView';
import type { PageHandle } from './PageView';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///page.html' }) }) },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ text: async () => '<p>page</p>' })) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

async function renderPageView() {
  const ref = createRef<PageHandle>();
  const injectJavaScript = jest.fn();
  const createNodeMock = jest.fn(() => ({ injectJavaScript }));
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={queryClient}>
      <DevicePageView ref={ref} assetId={1} onMessage={jest.fn()} />
    </QueryClientProvider>,
    { createNodeMock },
  );
  await waitFor(() => expect(screen.root).toHaveProp('source', { html: '<p>page</p>' }));
  return { ref, injectJavaScript, createNodeMock };
}

it('delivers a message as text, whatever characters it holds', async () => {
  const { ref, injectJavaScript } = await renderPageView();
  const data = 'L\'Aquila "centro" \\ </script>\n';
  ref.current?.postMessage(data);

  const postMessage = jest.fn();
  runInNewContext(injectJavaScript.mock.calls[0][0], { postMessage });
  expect(postMessage).toHaveBeenCalledWith(data, '*');
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'replaces the WebView after %s',
  async (eventName) => {
    const { createNodeMock } = await renderPageView();
    fireEvent(screen.root, eventName);
    expect(createNodeMock).toHaveBeenCalledTimes(2);
  },
);
