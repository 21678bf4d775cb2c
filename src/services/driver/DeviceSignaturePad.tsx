import { colors } from '@oriole/client/design';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { SignatureDrawing, SignaturePadProps } from './index';

const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
  .m-signature-pad { background-color: ${colors.light.surface}; }
  .m-signature-pad--footer { display: none; }
`;

type PointGroup = { points: SignatureDrawing['strokes'][number] };

/** The web view answers each request with a message, so a stroke's end requests the points and then the image. */
export function DeviceSignaturePad({ ref, onStrokeStart, onChange }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  const strokesRef = useRef<SignatureDrawing['strokes']>([]);

  useImperativeHandle(ref, () => ({ clear: () => canvasRef.current?.clearSignature() }), []);

  function handlePoints(pointGroupsJson: string): void {
    strokesRef.current = (JSON.parse(pointGroupsJson) as PointGroup[]).map(({ points }) => points);
    canvasRef.current?.readSignature();
  }

  function handleImage(dataUrl: string): void {
    const base64 = dataUrl.slice(dataUrl.indexOf(',') + 1);
    onChange({ image: { contentType: 'image/png', base64 }, strokes: strokesRef.current });
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      penColor={colors.foreground}
      minWidth={1.2}
      maxWidth={3}
      webStyle={PAGE_STYLE}
      // On Android this stops the enclosing scroll view from taking over a vertical stroke.
      nestedScrollEnabled
      onBegin={onStrokeStart}
      onEnd={() => canvasRef.current?.getData()}
      onGetData={handlePoints}
      onOK={handleImage}
    />
  );
}
