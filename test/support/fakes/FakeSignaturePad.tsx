import { useImperativeHandle, useRef } from 'react';
import { Pressable } from 'react-native';
import { PNG_BASE64 } from '@/server/test/support/apiActions';

/** A press stands for a signature's strokes. */
export function FakeSignaturePad({ ref, onRead }) {
  const pngBase64 = useRef(null);
  useImperativeHandle(ref, () => ({
    read: () => onRead(pngBase64.current),
    clear: () => (pngBase64.current = null),
  }));
  return <Pressable aria-label="Signature pad" onPress={() => (pngBase64.current = PNG_BASE64)} />;
}
