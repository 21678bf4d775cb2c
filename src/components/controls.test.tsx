import { colors } from '@oriole/client/design';
import { MINUTE_MS } from '@oriole/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/phone/renderComponent';
import {
  Button,
  ChoiceCard,
  DateTimeSheet,
  IconButton,
  NumberStepper,
  PhoneField,
  RadioRow,
  SurfaceProvider,
  Switch,
  Text,
  TextField,
} from '.';

describe('Button', () => {
  test('gets its token styles in the native tree', () => {
    renderComponent(<Button label="Save" onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: colors.brand.toLowerCase(), minHeight: 52 });
  });

  test('ignores a press while it is loading', () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" isLoading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

test('an icon button extends its touch target to 48 dp', () => {
  renderComponent(<IconButton icon="close" label="Close" size={32} onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Close' })).toHaveProp('hitSlop', 8);
});

test('a selected choice card keeps dark text on a charcoal screen', () => {
  renderComponent(
    <SurfaceProvider value="dark">
      <ChoiceCard isSelected onPress={jest.fn()}>
        <Text>Send goods</Text>
      </ChoiceCard>
    </SurfaceProvider>,
  );

  expect(screen.getByText('Send goods')).toHaveStyle({ color: colors.light.text });
});

test('a switch reports the opposite of its value', () => {
  const onValueChange = jest.fn();
  renderComponent(<Switch label="Online" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Online', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a radio row plays the selection haptic', () => {
  const { haptics } = renderComponent(<RadioRow label="English" isSelected={false} onPress={jest.fn()} />);

  fireEvent.press(screen.getByRole('radio'));

  expect(haptics.playedEffects).toEqual(['selection']);
});

test('a text field shows its error as an alert', () => {
  renderComponent(<TextField label="Name" error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('a phone field offers the calling code of each market', () => {
  const onCountryChange = jest.fn();
  renderComponent(<PhoneField label="Phone" countryCode="SG" onCountryChange={onCountryChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Country code +65' }));
  fireEvent.press(screen.getByRole('radio', { name: /\+886/ }));

  expect(onCountryChange).toHaveBeenCalledWith('TW');
});

test.each([
  ['+85291234567', [['HK']], '9123 4567'],
  ['+447400123456', [], '+447400123456'],
  ['91234567', [], '91234567'],
])(
  'a phone field that receives %s reports the countries %j and the text %s',
  (text, expectedCountries, expectedText) => {
    const handlers = { onCountryChange: jest.fn(), onChangeText: jest.fn() };
    renderComponent(<PhoneField label="Phone" countryCode="SG" {...handlers} />);

    fireEvent.changeText(screen.getByLabelText('Phone'), text);

    expect(handlers.onCountryChange.mock.calls).toEqual(expectedCountries);
    expect(handlers.onChangeText).toHaveBeenCalledWith(expectedText);
  },
);

test('a number stepper cannot exceed its maximum', () => {
  renderComponent(<NumberStepper label="Hours" value={12} min={1} max={12} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase Hours' })).toBeDisabled();
});

test('a date-time sheet raises a time before its minimum to the next whole minute', () => {
  const onConfirm = jest.fn();
  renderComponent(
    <DateTimeSheet
      isVisible
      title="Pickup"
      value={null}
      minimumAt={30.5 * MINUTE_MS}
      maximumAt={90 * MINUTE_MS}
      timeZone="Asia/Taipei"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
  );

  fireEvent(screen.getByTestId('date-time-picker'), 'change', 10 * MINUTE_MS);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(31 * MINUTE_MS);
});
