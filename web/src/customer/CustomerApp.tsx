import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, Route, Routes } from 'react-router';
import { EmptyState, LinkButton, MAIN_CONTENT_ID, OfflineBanner, PageTitle } from '../components';
import { BookingPage } from './booking/BookingPage';
import { HelpPage } from './help/HelpPage';
import { useNotificationToasts } from './notifications/useNotificationToasts';
import { OrdersPage } from './orders/OrdersPage';
import { paths } from './paths';
import { ReceiptPage } from './receipt/ReceiptPage';
import { TopBar } from './TopBar';
import { TrackingPage } from './tracking/TrackingPage';
import { WalletPage } from './wallet/WalletPage';

function NotFoundPage(): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  return (
    <>
      <PageTitle title={t('web:notFound.title')} />
      <EmptyState artwork="state-no-driver" title={t('web:notFound.title')} message={t('web:notFound.message')}>
        <LinkButton to={paths.book}>{t('orders.empty.action')}</LinkButton>
      </EmptyState>
    </>
  );
}

export function CustomerApp(): ReactElement {
  useNotificationToasts();
  return (
    <div className="flex h-dvh flex-col print:block print:h-auto">
      <TopBar />
      <OfflineBanner />
      <main
        id={MAIN_CONTENT_ID}
        tabIndex={-1}
        className="relative flex min-h-0 flex-1 flex-col overflow-y-auto !outline-none print:block print:overflow-visible"
      >
        <Routes>
          <Route index element={<Navigate to={paths.book} replace />} />
          <Route path={paths.book} element={<BookingPage step="route" />} />
          <Route path={paths.bookingOptions} element={<BookingPage step="options" />} />
          <Route path={paths.bookingConfirm} element={<BookingPage step="confirm" />} />
          <Route path={paths.orders} element={<OrdersPage />} />
          <Route path={paths.order(':orderId')} element={<TrackingPage />} />
          <Route path={paths.receipt(':orderId')} element={<ReceiptPage />} />
          <Route path={paths.wallet} element={<WalletPage />} />
          <Route path={paths.help} element={<HelpPage />} />
          <Route path="*" element={<NotFoundPage />} />
        </Routes>
      </main>
    </div>
  );
}
