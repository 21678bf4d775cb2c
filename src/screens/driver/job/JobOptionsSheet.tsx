import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ModalSheet } from '@/components';
import type { DriverNavigation } from '@/routes/driverRouteTypes';
import { useActiveJob } from '../DriverContext';
import { ReleaseJobForm } from './ReleaseJobForm';

/** The release form replaces the list in the same sheet, because iOS cannot open a modal while another closes. */
export function JobOptionsSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  const { order, step } = useActiveJob();
  const [isReleasing, setIsReleasing] = useState(false);

  function closeSheet(): void {
    setIsReleasing(false);
    onClose();
  }

  function openSupport(): void {
    closeSheet();
    navigation.navigate('SupportThread', { orderId: order.id, orderReference: order.reference });
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t(isReleasing ? 'jobs.release.title' : 'jobs.active.options')}
      onClose={closeSheet}
    >
      {isReleasing ? (
        <ReleaseJobForm orderId={order.id} />
      ) : (
        <>
          <ListRow icon="help-buoy-outline" title={t('onboarding.contactSupport')} onPress={openSupport} />
          {step.stop.kind === 'pickup' && (
            <ListRow
              isDestructive
              icon="exit-outline"
              title={t('jobs.release.title')}
              onPress={() => setIsReleasing(true)}
            />
          )}
        </>
      )}
    </ModalSheet>
  );
}
