import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../../../test/phone/renderComponent';
import { CodeInput } from './CodeInput';

function renderCodeInput() {
  const onChange = jest.fn();
  function ControlledInput() {
    const [code, setCode] = useState('');
    return <CodeInput ref={null} code={code} hasError={false} onChange={onChange.mockImplementation(setCode)} />;
  }
  renderComponent(<ControlledInput />);
  return onChange;
}

const getCells = () => screen.getAllByLabelText('Verification code');
const readCells = () => getCells().map((cell) => cell.props.value);

test('spreads a pasted code over the cells and reports it once', () => {
  const onChange = renderCodeInput();

  fireEvent.changeText(getCells()[0], '482719');

  expect(readCells()).toEqual(['4', '8', '2', '7', '1', '9']);
  expect(onChange.mock.calls).toEqual([['482719']]);
});

test('replaces typed digits with a code pasted after them', () => {
  const onChange = renderCodeInput();
  fireEvent.changeText(getCells()[0], '1');

  fireEvent.changeText(getCells()[1], '482719');

  expect(onChange).toHaveBeenLastCalledWith('482719');
});

test('closes the gap that a deleted middle digit leaves', () => {
  renderCodeInput();
  fireEvent.changeText(getCells()[0], '4827');

  fireEvent.changeText(getCells()[1], '');

  expect(readCells()).toEqual(['4', '2', '7', '', '', '']);
});

test('drops a letter', () => {
  renderCodeInput();

  fireEvent.changeText(getCells()[0], 'a');

  expect(readCells().join('')).toBe('');
});
