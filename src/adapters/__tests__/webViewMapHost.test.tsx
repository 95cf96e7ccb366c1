import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createWebViewMapHost } from '../webViewMapHost';

const DIRECTORY_URI = 'file:///private/var/Tinemark.app/map';

function renderHost(directoryUri = DIRECTORY_URI) {
  const postMessage = jest.fn();
  function FakeWebView({ ref, ...webViewProps }) {
    useImperativeHandle(ref, () => ({ postMessage }));
    return <View testID="web-view" {...webViewProps} />;
  }
  const MapHost = createWebViewMapHost(FakeWebView, directoryUri);
  const hostProps = { ref: createRef(), onMessage: jest.fn(), onCrash: jest.fn() };
  render(<MapHost {...hostProps} />);
  return { ...hostProps, postMessage, webView: screen.getByTestId('web-view') };
}

describe('createWebViewMapHost', () => {
  it('loads index.html with read access to its directory only', () => {
    expect(renderHost().webView.props).toMatchObject({
      source: { uri: `${DIRECTORY_URI}/index.html` },
      allowingReadAccessToURL: DIRECTORY_URI,
    });
  });

  it('percent-encodes a bundle path that has a space', () => {
    const { webView } = renderHost('file:///Users/Ann Lee/map');

    expect(webView.props.source.uri).toBe('file:///Users/Ann%20Lee/map/index.html');
  });

  it.each(['allowFileAccess', 'allowFileAccessFromFileURLs', 'allowUniversalAccessFromFileURLs'])(
    'leaves %s off',
    propName => {
      expect(renderHost().webView.props[propName]).toBeFalsy();
    },
  );

  it('passes every origin to its own check, so that none opens in the browser', () => {
    expect(renderHost().webView.props.originWhitelist).toEqual(['*']);
  });

  it.each([
    [`${DIRECTORY_URI}/index.html`, true],
    ['file:///var/Tinemark.app/map/index.html', true],
    [`${DIRECTORY_URI}/../Info.plist`, false],
    ['https://example.invalid/map/index.html', false],
  ])('answers a navigation to %s with %s', (url, expectedAnswer) => {
    expect(renderHost().webView.props.onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
  });

  it('posts a message to the page', () => {
    const { ref, postMessage } = renderHost();

    ref.current.postMessage('{"type":"setPins"}');

    expect(postMessage).toHaveBeenCalledWith('{"type":"setPins"}');
  });

  it("passes on the text of the page's message", () => {
    const { webView, onMessage } = renderHost();

    fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"ready"}' } });

    expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
  });

  it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
    'reports %s as a crash',
    eventName => {
      const { webView, onCrash } = renderHost();

      fireEvent(webView, eventName, { nativeEvent: {} });

      expect(onCrash).toHaveBeenCalledTimes(1);
    },
  );
});
