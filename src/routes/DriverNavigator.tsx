import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { DriverAccountScreen } from '@/screens/driver/DriverAccountScreen';
import { useDriverContext } from '@/screens/driver/DriverContext';
import { DriverProvider } from '@/screens/driver/DriverProvider';
import { BalanceScreen } from '@/screens/driver/earnings/BalanceScreen';
import { JobEarningsScreen } from '@/screens/driver/earnings/JobEarningsScreen';
import { FailedDropoffScreen } from '@/screens/driver/handover/FailedDropoffScreen';
import { PickupConfirmationScreen } from '@/screens/driver/handover/PickupConfirmationScreen';
import { ProofCaptureScreen } from '@/screens/driver/handover/ProofCaptureScreen';
import { ActiveJobScreen } from '@/screens/driver/job/ActiveJobScreen';
import { JobEndedScreen } from '@/screens/driver/job/JobEndedScreen';
import { LocationPermissionScreen } from '@/screens/driver/jobs/LocationPermissionScreen';
import { OfferScreen } from '@/screens/driver/offer/OfferScreen';
import { ApplicationApprovedScreen } from '@/screens/driver/onboarding/ApplicationApprovedScreen';
import { ApplicationPendingScreen } from '@/screens/driver/onboarding/ApplicationPendingScreen';
import { OnboardingScreen } from '@/screens/driver/onboarding/OnboardingScreen';
import { LoadingScreen } from '@/screens/driver/shared/LoadingScreen';
import { renderCommonRoutes } from './commonRoutes';
import type { DriverStackParamList } from './driverRouteTypes';
import { DriverTabs } from './DriverTabs';
import { STACK_SCREEN_OPTIONS } from './navigatorOptions';

const Stack = createNativeStackNavigator<DriverStackParamList>();

/** The driver's status and job select the screens. No screen navigates from one stage to the next. */
function DriverStack(): ReactElement {
  const { driver, session } = useDriverContext();
  const { phase } = session;
  const [isApprovalUnseen, setIsApprovalUnseen] = useState(driver.status === 'pending');

  function getStage(): typeof phase.kind | 'applying' | 'submitted' | 'approved' {
    if (driver.status === 'pending') {
      return driver.applicationState === 'submitted' ? 'submitted' : 'applying';
    }
    return driver.status === 'approved' && isApprovalUnseen && phase.kind === 'idle' ? 'approved' : phase.kind;
  }
  const stage = getStage();

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      {stage === 'applying' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {stage === 'submitted' && <Stack.Screen name="ApplicationPending" component={ApplicationPendingScreen} />}
      {stage === 'approved' && (
        <Stack.Screen name="ApplicationApproved">
          {() => <ApplicationApprovedScreen onContinue={() => setIsApprovalUnseen(false)} />}
        </Stack.Screen>
      )}
      {stage === 'idle' && (
        <>
          <Stack.Screen name="DriverTabs" component={DriverTabs} />
          <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
          <Stack.Screen name="JobEarnings" component={JobEarningsScreen} />
          <Stack.Screen name="DriverBalance" component={BalanceScreen} />
        </>
      )}
      {stage === 'loading' && (
        <Stack.Screen name="JobLoading" options={{ animation: 'fade' }}>
          {() => <LoadingScreen query={session.jobQuery} />}
        </Stack.Screen>
      )}
      {stage === 'active' && phase.kind === 'active' && (
        <>
          <Stack.Screen name="ActiveJob" component={ActiveJobScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          {/* A new navigationKey closes these screens, so a form never outlives its stop. */}
          <Stack.Group navigationKey={`${phase.step.stop.id}:${phase.step.type}`}>
            <Stack.Screen name="PickupConfirmation" component={PickupConfirmationScreen} />
            <Stack.Screen name="ProofCapture" component={ProofCaptureScreen} />
            <Stack.Screen name="FailedDropoff" component={FailedDropoffScreen} />
          </Stack.Group>
        </>
      )}
      {stage === 'ended' && <Stack.Screen name="JobEnded" component={JobEndedScreen} options={{ animation: 'fade' }} />}
      {/* These close with the stage, or one of them would remain as the stack's only screen. */}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="Offer" component={OfferScreen} options={{ animation: 'fade', gestureEnabled: false }} />
        <Stack.Screen name="DriverAccount" component={DriverAccountScreen} />
        {renderCommonRoutes()}
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function DriverNavigator(): ReactElement {
  return (
    <DriverProvider>
      <DriverStack />
    </DriverProvider>
  );
}
