import { signatureColors } from '@/constants/theme';
import type { SignaturePadProps } from '@/services/device/SignaturePad';
import { useImperativeHandle, useRef, useState, type PointerEvent, type ReactNode } from 'react';

const STROKE_WIDTH = 4;

/** Returns the path, cropped to its bounds, as a base64 PNG. */
function renderPng(pathData: string, bounds: DOMRect): string {
  const canvas = document.createElement('canvas');
  canvas.width = bounds.width + 2 * STROKE_WIDTH;
  canvas.height = bounds.height + 2 * STROKE_WIDTH;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context');
  context.translate(STROKE_WIDTH - bounds.x, STROKE_WIDTH - bounds.y);
  context.lineWidth = STROKE_WIDTH;
  context.strokeStyle = signatureColors.ink;
  context.stroke(new Path2D(pathData));
  return canvas.toDataURL().replace('data:image/png;base64,', '');
}

export function BrowserSignaturePad({ ref, onRead }: SignaturePadProps): ReactNode {
  const pathRef = useRef<SVGPathElement>(null);
  const [pathData, setPathData] = useState('');
  useImperativeHandle(ref, () => ({
    read: () =>
      onRead(pathData && pathRef.current ? renderPng(pathData, pathRef.current.getBBox()) : null),
    clear: () => setPathData(''),
  }));

  function addPoint(command: 'M' | 'L', event: PointerEvent): void {
    if (event.buttons !== 1) return;
    const { left, top } = event.currentTarget.getBoundingClientRect();
    setPathData((data) => `${data}${command}${event.clientX - left} ${event.clientY - top}`);
  }

  return (
    <svg
      role="img"
      aria-label="Signature pad"
      width="100%"
      height="100%"
      style={{ touchAction: 'none' }}
      onPointerDown={(event) => addPoint('M', event)}
      onPointerMove={(event) => addPoint('L', event)}
    >
      <path
        ref={pathRef}
        d={pathData}
        fill="none"
        stroke={signatureColors.ink}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
