import { colors } from '@oriole/client/design';
import { useImperativeHandle, useRef, type PointerEvent, type ReactElement } from 'react';
import type { SignatureDrawing, SignaturePadProps } from '@/services/driver';

const PIXEL_RATIO = 2;

export function PreviewSignaturePad({ ref, onStrokeStart, onChange }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const strokesRef = useRef<SignatureDrawing['strokes']>([]);

  function drawStrokes(): void {
    const canvas = canvasRef.current;
    const context = canvas?.getContext('2d');
    if (!canvas || !context) {
      return;
    }
    // Setting the size also clears the canvas.
    canvas.width = canvas.clientWidth * PIXEL_RATIO;
    canvas.height = canvas.clientHeight * PIXEL_RATIO;
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    Object.assign(context, { strokeStyle: colors.foreground, lineWidth: 3, lineCap: 'round', lineJoin: 'round' });
    for (const stroke of strokesRef.current) {
      context.beginPath();
      stroke.forEach(({ x, y }) => context.lineTo(x, y));
      context.stroke();
    }
  }

  function extendStroke({ currentTarget, pointerId, nativeEvent }: PointerEvent<HTMLCanvasElement>): void {
    if (currentTarget.hasPointerCapture(pointerId)) {
      strokesRef.current.at(-1)?.push({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });
      drawStrokes();
    }
  }

  function beginStroke(event: PointerEvent<HTMLCanvasElement>): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    onStrokeStart();
    strokesRef.current.push([]);
    extendStroke(event);
  }

  function endStroke(event: PointerEvent<HTMLCanvasElement>): void {
    extendStroke(event);
    const [, base64 = ''] = event.currentTarget.toDataURL('image/png').split(',');
    onChange({ image: { contentType: 'image/png', base64 }, strokes: [...strokesRef.current] });
  }

  useImperativeHandle(ref, () => ({
    clear: () => {
      strokesRef.current = [];
      drawStrokes();
    },
  }));

  return (
    <canvas
      ref={canvasRef}
      data-testid="signature-pad"
      style={{ position: 'absolute', width: '100%', height: '100%', touchAction: 'none' }}
      onPointerDown={beginStroke}
      onPointerMove={extendStroke}
      onPointerUp={endStroke}
    />
  );
}
