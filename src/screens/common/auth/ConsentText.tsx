import type { ReactElement, ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Text, useOpenUrl } from '@/components';
import { useServices } from '@/services';

function InlineLink({ url, children }: { url: string; children?: ReactNode }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Text role="link" variant="caption" className="underline" onPress={() => openUrl(url)}>
      {children}
    </Text>
  );
}

export function ConsentText(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  return (
    <Text variant="caption" tone="muted" className="text-center">
      <Trans
        t={t}
        i18nKey="auth.phone.consent"
        components={{
          terms: <InlineLink url={settings.termsUrl} />,
          privacy: <InlineLink url={settings.privacyUrl} />,
        }}
      />
    </Text>
  );
}
