import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components';
import { useDriverContext } from '../DriverContext';
import { ReviewReasonCard } from '../shared/ReviewReasonCard';
import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationStepCard, type ApplicationStepProps } from './ApplicationStepCard';
import { DocumentCaptureCard, DocumentRow, type DocumentKind } from './DocumentCards';
import { VehicleSummary } from './VehicleSummary';

/** In the order of `Driver.docs`. They are uploaded in this order, so a document's index identifies it. */
const DOCUMENT_KINDS: DocumentKind[] = ['licence', 'identity'];

export function DocumentsStep({ draft, updateDraft }: ApplicationStepProps): ReactElement {
  const { t } = useTranslation();
  const { docs, reviewReason } = useDriverContext().driver;
  const [retakenKind, setRetakenKind] = useState<DocumentKind | null>(null);
  const openKind = retakenKind ?? DOCUMENT_KINDS[docs.length];

  return (
    <ApplicationScreen
      onBack={() => updateDraft({ step: 'vehicle' })}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={openKind !== undefined}
          onPress={() => updateDraft({ step: 'training' })}
        />
      }
    >
      <ApplicationStepCard step="documents" />
      <ReviewReasonCard reason={reviewReason} />
      <VehicleSummary draft={draft} updateDraft={updateDraft} />
      {DOCUMENT_KINDS.map((kind, index) =>
        kind === openKind ? (
          <DocumentCaptureCard
            key={kind}
            kind={kind}
            isRetake={kind === retakenKind}
            onClose={() => setRetakenKind(null)}
          />
        ) : (
          <DocumentRow key={kind} kind={kind} imagePath={docs[index] ?? null} onRetake={() => setRetakenKind(kind)} />
        ),
      )}
      <View className="flex-row items-center gap-2 px-1">
        <Icon name="lock-closed" size="sm" tone="muted" />
        <Text variant="bodySmall" tone="muted" className="flex-1">
          {t('onboarding.documents.privacy')}
        </Text>
      </View>
    </ApplicationScreen>
  );
}
