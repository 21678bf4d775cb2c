import type { SentCode } from '@oriole/client/account';
import { useState, type ReactElement } from 'react';
import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';

export function SignInPage(): ReactElement {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  return sentCode ? (
    <CodeForm sentCode={sentCode} onChangeNumber={() => setSentCode(null)} />
  ) : (
    <PhoneForm onSent={setSentCode} />
  );
}
