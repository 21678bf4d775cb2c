import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/phone/renderComponent';
import { AccountExitSection } from './AccountExitSection';

const BLOCKED_REASON = '2 steps are still waiting to be sent.';

beforeEach(() => jest.useFakeTimers());

test.each(['Sign out', 'Delete account'])('"%s" explains why it is blocked', (name) => {
  renderComponent(<AccountExitSection blockedReason={BLOCKED_REASON} />);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByText(BLOCKED_REASON)).toBeOnTheScreen();
  expect(screen.queryByTestId('dialog')).toBeNull();
});
