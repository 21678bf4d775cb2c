import type { ImageUpload } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ModalSheet, showToast } from '@/components';
import { useServices } from '@/services';

interface ImagePicker {
  pickImage: (source: 'camera' | 'library') => void;
  /** Render it: it opens when the camera permission is denied. */
  permissionSheet: ReactElement;
}

export function useImagePicker(onPicked: (image: ImageUpload) => void): ImagePicker {
  const { t } = useTranslation();
  const { imagePicker, links } = useServices();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickImage(source: 'camera' | 'library'): Promise<void> {
    try {
      const result = await imagePicker.pickImage(source);
      setIsPermissionDenied(result.status === 'permission_denied');
      if (result.status === 'picked') {
        onPicked(result.image);
      }
    } catch {
      showToast({ tone: 'error', message: t('errors.invalid_image') });
    }
  }

  function openSettings(): void {
    setIsPermissionDenied(false);
    void links.openSettings();
  }

  const permissionSheet = (
    <ModalSheet
      isVisible={isPermissionDenied}
      title={t('jobs.photo.camera')}
      onClose={() => setIsPermissionDenied(false)}
      footer={<Button label={t('common.openSettings')} onPress={openSettings} />}
    >
      <EmptyState
        artwork="cameraPermission"
        artworkWidth={150}
        title={t('jobs.photo.deniedTitle')}
        message={t('jobs.photo.deniedMessage')}
      />
    </ModalSheet>
  );

  return { pickImage: (source) => void pickImage(source), permissionSheet };
}
