import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { AccountScreen } from '@/screens/common/account/AccountScreen';

export function CustomerAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  return (
    <AccountScreen
      extraSection={
        <ListGroup>
          <ListRow
            icon="bookmark-outline"
            title={t('booking.saved.title')}
            onPress={() => navigation.navigate('SavedAddresses')}
          />
        </ListGroup>
      }
    />
  );
}
