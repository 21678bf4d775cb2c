import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createJobFixture, sampleMarket } from '../../../../test/fixtures/orders';
import { renderComponent } from '../../../../test/phone/renderComponent';
import { UnfulfilledView } from './UnfulfilledView';

test('announces that no driver accepted the order', async () => {
  renderComponent(<UnfulfilledView job={createJobFixture({ state: 'unmatched' })} market={sampleMarket} />);

  const heading = await screen.findByRole('heading', { name: /no driver/i });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(heading.props.children);
});
