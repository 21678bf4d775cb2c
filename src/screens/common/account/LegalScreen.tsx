import { useLanguage } from '@oriole/client/formatting';
import { useMarkets } from '@oriole/client/markets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListGroup, ListRow, QueryState, Screen, SkeletonList, Text, Touchable, useOpenUrl } from '@/components';
import type { CommonScreenProps } from '@/routes/types';
import { useServices } from '@/services';

const externalLinkIcon = <Icon name="open-outline" size={18} tone="muted" />;

function AttributionRow({ text, url }: { text: string; url: string | null }): ReactElement {
  const openUrl = useOpenUrl();
  const rowClass = 'min-h-touch-target flex-row items-center gap-3 py-3';
  const label = (
    <Text variant="bodySmall" tone="secondary" className="flex-1">
      {text}
    </Text>
  );
  return url === null ? (
    <View className={rowClass}>{label}</View>
  ) : (
    <Touchable role="link" onPress={() => openUrl(url)} className={rowClass}>
      {label}
      {externalLinkIcon}
    </Touchable>
  );
}

export function LegalScreen({ navigation }: CommonScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  const { termsUrl, privacyUrl } = useServices().settings;

  return (
    <Screen title={t('profile.legal.title')} onBack={navigation.goBack} contentClassName="gap-section">
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title={t('profile.legal.terms')}
          trailing={externalLinkIcon}
          onPress={() => openUrl(termsUrl)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('profile.legal.privacy')}
          trailing={externalLinkIcon}
          onPress={() => openUrl(privacyUrl)}
        />
      </ListGroup>
      <QueryState query={useMarkets()} skeleton={<SkeletonList rowCount={3} />} artworkWidth={140}>
        {(markets) =>
          markets.map(({ id, name, attributions }) => (
            <ListGroup key={id} title={t('profile.legal.attributions', { city: name[language] })}>
              {attributions.map(({ text, url }) => (
                <AttributionRow key={text} text={text} url={url} />
              ))}
            </ListGroup>
          ))
        }
      </QueryState>
    </Screen>
  );
}
