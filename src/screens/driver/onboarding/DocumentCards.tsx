import { useClient, useImageUri } from '@oriole/client/core';
import { tokens } from '@oriole/client/design';
import { useErrorMessage } from '@oriole/client/formatting';
import { MINUTE_MS, type CallableInput, type ImagePath, type ImageUpload } from '@oriole/domain';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, Notice, StateArtwork, Text, TextButton } from '@/components';
import { useImagePicker } from '../shared/useImagePicker';
import { useIsShortWindow } from '../shared/useIsShortWindow';

export type DocumentKind = CallableInput<'uploadDriverDocument'>['kind'];

const UPLOAD_TIMEOUT_MS = MINUTE_MS;
const THUMBNAIL_STYLE = { width: '100%', height: '100%', borderRadius: tokens.radius.plate } as const;

interface DocumentRowProps {
  kind: DocumentKind;
  imagePath: ImagePath | null;
  onRetake: () => void;
}

export function DocumentRow({ kind, imagePath, onRetake }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const imageUri = useImageUri(imagePath).data;
  const documentName = t(`onboarding.documents.${kind}`);

  return (
    <Card isPadded={false} className="flex-row items-center gap-3 py-3 pl-3 pr-4">
      <View className="h-14 w-[88px] items-center justify-center rounded-plate bg-dark-secondary">
        {imageUri ? (
          <Image alt="" source={imageUri} cachePolicy="memory" style={THUMBNAIL_STYLE} />
        ) : (
          <Icon name="card-outline" size="lg" tone="muted" />
        )}
      </View>
      <View accessible className="flex-1">
        <Text weight="semibold">{documentName}</Text>
        <View className="flex-row items-center gap-1">
          {imagePath !== null && <Icon name="checkmark-circle" size="sm" tone="success" />}
          <Text variant="bodySmall" tone={imagePath ? 'success' : 'muted'}>
            {t(imagePath ? 'onboarding.documents.uploaded' : 'onboarding.documents.upNext')}
          </Text>
        </View>
      </View>
      {imagePath !== null && (
        <TextButton
          label={t('onboarding.documents.retake')}
          accessibilityLabel={t('onboarding.documents.retakeNamed', { document: documentName })}
          onPress={onRetake}
        />
      )}
    </Card>
  );
}

interface DocumentCaptureCardProps {
  kind: DocumentKind;
  isRetake: boolean;
  onClose: () => void;
}

export function DocumentCaptureCard({ kind, isRetake, onClose }: DocumentCaptureCardProps): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useClient();
  const getErrorMessage = useErrorMessage();
  const isShortWindow = useIsShortWindow();
  const upload = useMutation({
    mutationFn: (image: ImageUpload) =>
      callFunction('uploadDriverDocument', { kind, image }, { timeoutMs: UPLOAD_TIMEOUT_MS }),
    onSuccess: onClose,
  });
  const { pickImage, permissionSheet } = useImagePicker(upload.mutate);

  return (
    <Card variant="dashed" isPadded={false} className="gap-3 px-2.5 pb-3 pt-4">
      <View className="items-center gap-1">
        {!isShortWindow && <StateArtwork name="cameraPermission" width={132} />}
        <Text role="heading" weight="semibold">
          {t(`onboarding.documents.${kind}`)}
        </Text>
        <Text variant="bodySmall" tone="muted" className="text-center">
          {t('onboarding.documents.hint')}
        </Text>
      </View>
      {upload.isError && (
        <Notice
          tone="error"
          message={getErrorMessage(upload.error)}
          accessory={<TextButton label={t('common.retry')} onPress={() => upload.mutate(upload.variables)} />}
        />
      )}
      {upload.isPending ? (
        <Button size="compact" isLoading label={t('onboarding.documents.uploading')} onPress={onClose} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="compact"
            icon="camera"
            label={t('onboarding.documents.takePhoto')}
            onPress={() => pickImage('camera')}
            className="grow"
          />
          <Button
            size="compact"
            variant="secondary"
            icon="image-outline"
            label={t('onboarding.documents.choosePhoto')}
            onPress={() => pickImage('library')}
            className="grow"
          />
        </View>
      )}
      {isRetake && <TextButton label={t('onboarding.documents.keepPhoto')} onPress={onClose} className="self-center" />}
      {permissionSheet}
    </Card>
  );
}
