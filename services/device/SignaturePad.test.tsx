import { fireEvent, render, screen } from '@testing-library/react-native';
import { SignaturePad } from './SignaturePad';

jest.mock('react-native-webview', () => {
  const { View } = jest.requireActual('react-native');
  return { WebView: ({ onMessage }) => <View testID="webView" onMessage={onMessage} /> };
});

test.each([
  ['EMPTY', null],
  ['data:image/png;base64,AAAA', 'AAAA'],
])('reads canvas message %s as %s', (data, expected) => {
  const onRead = jest.fn();
  render(<SignaturePad ref={null} onRead={onRead} />);
  fireEvent(screen.getByTestId('webView'), 'message', { nativeEvent: { data } });
  expect(onRead).toHaveBeenCalledWith(expected);
});
