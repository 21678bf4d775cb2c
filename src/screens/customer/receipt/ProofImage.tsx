import { useImageUri } from '@oriole/client/core';
import type { ImagePath } from '@oriole/domain';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ModalSheet, Skeleton, Touchable } from '@/components';

interface ProofImageProps {
  imagePath: ImagePath;
  label: string;
  kind: 'signature' | 'photo';
}

/** A thumbnail that opens the whole image. */
export function ProofImage({ imagePath, label, kind }: ProofImageProps): ReactElement {
  const { t } = useTranslation();
  const { data: uri, error, refetch } = useImageUri(imagePath);
  const [isOpen, setIsOpen] = useState(false);
  const isSignature = kind === 'signature';
  const frameClassName = clsx(
    'h-12 overflow-hidden rounded-callout border border-hairline',
    isSignature ? 'w-24' : 'w-12',
  );

  if (uri === undefined) {
    return error ? (
      <Touchable
        accessibilityLabel={t('common.retry')}
        onPress={() => refetch()}
        className={clsx(frameClassName, 'items-center justify-center')}
      >
        <Icon name="refresh" tone="muted" />
      </Touchable>
    ) : (
      <Skeleton className={frameClassName} />
    );
  }
  return (
    <>
      <Touchable accessibilityLabel={label} onPress={() => setIsOpen(true)} className={frameClassName}>
        <Image source={{ uri }} contentFit={isSignature ? 'contain' : 'cover'} cachePolicy="none" style={{ flex: 1 }} />
      </Touchable>
      <ModalSheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View className={isSignature ? 'h-48' : 'h-96'}>
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            accessibilityLabel={label}
            style={{ flex: 1 }}
          />
        </View>
      </ModalSheet>
    </>
  );
}
