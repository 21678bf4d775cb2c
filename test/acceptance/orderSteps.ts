import { screen } from '@testing-library/react-native';
import type { SignedInUser } from '../harness';
import { press } from '../phone/interactions';
import { launchApp } from '../phone/launchApp';

export async function openListedOrder(filter: 'Active' | 'Past' = 'Active') {
  await press('Orders', 'tab');
  await press(new RegExp(`^${filter}`), 'tab');
  await press(/Van/);
}

/** Opens the customer's only order from the Orders tab. */
export async function launchAtOrder(customer: SignedInUser, filter: 'Active' | 'Past' = 'Active') {
  const phone = await launchApp(customer);
  await openListedOrder(filter);
  return phone;
}

export function getVehiclePosition() {
  return screen.getByTestId('map-vehicle').props.accessibilityValue.text;
}
