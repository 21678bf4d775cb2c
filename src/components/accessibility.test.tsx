import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { renderComponent } from '../../test/phone/renderComponent';
import { Button, ListRow, Screen } from '.';

const Stack = createNativeStackNavigator();

function OrdersScreen({ navigation }) {
  return (
    <Screen>
      <Button label="Open" onPress={() => navigation.push('Orders')} />
    </Screen>
  );
}

function renderListRow(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  renderComponent(<ListRow title="Language" value="English" />);
}

test('a lost connection is announced once, however many screens are mounted', () => {
  const { client } = renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="Orders" component={OrdersScreen} />
    </Stack.Navigator>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  act(() => client.connection.reportNetworkState(false));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['No connection']]);
});

test('a list row limits its value to the right half at the default text size', () => {
  renderListRow(1);

  expect(screen.getByText('English')).toHaveStyle({ maxWidth: '50%', textAlign: 'right' });
});

test('a list row gives its value the full width at 200% text size', () => {
  renderListRow(2);

  expect(screen.getByText('English')).not.toHaveStyle({ maxWidth: '50%' });
});
