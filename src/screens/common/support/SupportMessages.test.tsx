import { AccessibilityInfo } from 'react-native';
import { FIXTURE_TIME, sampleMarket } from '../../../../test/fixtures/orders';
import { renderComponent } from '../../../../test/phone/renderComponent';
import { SupportMessages } from './SupportMessages';

test.each([
  ['staff', 1],
  ['user', 0],
])('the latest message by %s is announced %d times', (author, expectedCount) => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const request = { status: 'answered', messages: [{ id: 'message', author, text: 'Hello', sentAt: FIXTURE_TIME }] };

  renderComponent(<SupportMessages request={request} market={sampleMarket} />);

  expect(announce).toHaveBeenCalledTimes(expectedCount);
});
