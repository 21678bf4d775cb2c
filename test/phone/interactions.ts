import { fireEvent, screen } from '@testing-library/react-native';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'link';

/** Waits for an enabled control with this accessible name, and presses it. */
export async function press(name: string | RegExp, role: ControlRole = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits for the input with this label, and replaces its text. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
