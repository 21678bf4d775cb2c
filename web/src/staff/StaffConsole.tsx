import { useClient, useCurrentUser } from '@oriole/client/core';
import { useState, type ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { MAIN_CONTENT_ID, OfflineBanner } from '../components';
import { AuditPage } from './audit/AuditPage';
import { BoardPage } from './board/BoardPage';
import { DriverPage } from './drivers/DriverPage';
import { DriversPage } from './drivers/DriversPage';
import { Sidebar } from './layout/Sidebar';
import { addStaffTranslations } from './locales';
import { OrdersPage } from './orders/OrdersPage';
import { OverviewPage } from './overview/OverviewPage';
import { staffPaths } from './paths';
import { PaymentsPage } from './payments/PaymentsPage';
import { PricesPage } from './prices/PricesPage';
import { PromosPage } from './promos/PromosPage';
import { MarketScope } from './shared/MarketScope';
import { SupportPage } from './support/SupportPage';

export function StaffConsole(): ReactElement {
  const { translator } = useClient();
  const marketId = useCurrentUser().data?.marketId;
  // The text loads with this chunk, so customers never download it.
  useState(() => addStaffTranslations(translator));

  return (
    <div className="flex h-dvh">
      <Sidebar />
      <main id={MAIN_CONTENT_ID} tabIndex={-1} className="flex min-w-0 flex-1 flex-col !outline-none">
        <OfflineBanner />
        <MarketScope marketId={marketId}>
          <Routes>
            <Route index element={<BoardPage />} />
            <Route path="orders" element={<OrdersPage />} />
            <Route path="drivers" element={<DriversPage />} />
            <Route path="drivers/:driverId" element={<DriverPage />} />
            <Route path="support" element={<SupportPage />} />
            <Route path="payments" element={<PaymentsPage />} />
            <Route path="prices" element={<PricesPage />} />
            <Route path="promos" element={<PromosPage />} />
            <Route path="overview" element={<OverviewPage />} />
            <Route path="audit" element={<AuditPage />} />
            <Route path="*" element={<Navigate to={staffPaths.board} replace />} />
          </Routes>
        </MarketScope>
      </main>
    </div>
  );
}
