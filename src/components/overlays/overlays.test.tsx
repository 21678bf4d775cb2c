import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { renderComponent } from '../../../test/phone/renderComponent';
import { Button, ModalSheet, showToast } from '..';

const Stack = createNativeStackNavigator();

function SheetScreen() {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open sheet" onPress={() => setIsVisible(true)} />
      <ModalSheet isVisible={isVisible} title="Language" onClose={() => setIsVisible(false)}>
        <Button label="Open offer" onPress={() => navigation.navigate('Offer')} />
      </ModalSheet>
    </>
  );
}

function OfferScreen({ navigation }) {
  return <Button label="Decline" onPress={navigation.goBack} />;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  jest.useFakeTimers();
  renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="Sheet" component={SheetScreen} />
      <Stack.Screen name="Offer" component={OfferScreen} />
    </Stack.Navigator>,
  );
  pressButton('Open sheet');
});

test('a toast appears above an open sheet', () => {
  act(() => showToast({ message: 'Not saved' }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
});

test('a toast stays when the sheet below it closes', () => {
  act(() => showToast({ message: 'Saved' }));

  pressButton('Close');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a dismissed toast does not return when the sheet closes', () => {
  act(() => showToast({ message: 'Saved' }));
  pressButton('Saved');

  pressButton('Close');

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a sheet hides while another screen has the focus', () => {
  pressButton('Open offer');

  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});

test('a sheet returns with its screen', () => {
  pressButton('Open offer');

  pressButton('Decline');

  expect(screen.getByRole('heading', { name: 'Language' })).toBeOnTheScreen();
});
