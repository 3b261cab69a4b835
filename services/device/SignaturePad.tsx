import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { signatureColors } from '@/constants/theme';

export interface SignaturePadHandle {
  /** Answers through `onRead`. */
  read: () => void;
  clear: () => void;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  /** Receives a base64 PNG, or null when the pad is blank. */
  onRead: (pngBase64: string | null) => void;
}

const CANVAS_ONLY_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ ref, onRead }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({
    read: () => canvasRef.current?.readSignature(),
    clear: () => canvasRef.current?.clearSignature(),
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      trimWhitespace
      minWidth={1.5}
      maxWidth={3.5}
      penColor={signatureColors.ink}
      webStyle={CANVAS_ONLY_CSS}
      onOK={(dataUrl) => onRead(dataUrl.replace('data:image/png;base64,', ''))}
      onEmpty={() => onRead(null)}
    />
  );
}
