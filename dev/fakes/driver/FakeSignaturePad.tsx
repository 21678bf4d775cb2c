import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SignaturePadProps } from '@/services/driver';

/** A test draws with `fireEvent(screen.getByTestId('signature-pad'), 'change', drawing)`. */
export function FakeSignaturePad({ ref }: SignaturePadProps): ReactElement {
  useImperativeHandle(ref, () => ({ clear: () => undefined }), []);
  return <View testID="signature-pad" />;
}
