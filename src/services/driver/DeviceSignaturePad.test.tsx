import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { DeviceSignaturePad } from './DeviceSignaturePad';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

const injectJavaScript = jest.fn();

function FakeWebView({ ref, ...props }: { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View {...props} testID="web-view" />;
}

function postMessage(data: string) {
  fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });
}

test('reports the strokes and the image through the messages of react-native-signature-canvas', () => {
  jest.mocked(WebView).mockImplementation(FakeWebView as never);
  const onChange = jest.fn();
  const points = [{ x: 1, y: 2 }];
  render(<DeviceSignaturePad onStrokeStart={() => {}} onChange={onChange} />);

  postMessage('END');
  postMessage(JSON.stringify([{ points }]));
  postMessage('data:image/png;base64,aW5r');

  expect(injectJavaScript.mock.calls).toEqual([['getData();true;'], ['readSignature();true;']]);
  expect(onChange).toHaveBeenCalledWith({ image: { contentType: 'image/png', base64: 'aW5r' }, strokes: [points] });
});
