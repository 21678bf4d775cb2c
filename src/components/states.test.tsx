import { DomainError } from '@oriole/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, ScrollView, StatusBar } from 'react-native';
import { renderComponent, TEST_INSETS } from '../../test/phone/renderComponent';
import { Dialog, Divider, QueryState, Screen, SkeletonList, Text } from '.';
import { Footer } from './layout/Footer';

const SERVER_ERROR = new DomainError('internal', 'the test failed the query');

function renderQuery(query: { data?: string; error?: DomainError; refetch?: () => void }) {
  return renderComponent(
    <QueryState query={{ data: undefined, error: null, refetch: jest.fn(), ...query }} skeleton={<SkeletonList />}>
      {(data) => <Text>{data}</Text>}
    </QueryState>,
  );
}

describe('QueryState', () => {
  test('shows the skeleton while loading', () => {
    renderQuery({});

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('keeps cached data when a refresh fails', () => {
    renderQuery({ data: 'Cached order', error: SERVER_ERROR });

    expect(screen.getByText('Cached order')).toBeOnTheScreen();
  });

  test('refetches on Retry', () => {
    const refetch = jest.fn();
    renderQuery({ error: SERVER_ERROR, refetch });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('replaces the skeleton when the connection is lost', () => {
    const { client } = renderQuery({});

    act(() => client.connection.reportNetworkState(false));

    expect(screen.getByText('You’re not connected')).toBeOnTheScreen();
  });
});

describe('Screen', () => {
  test('shows a banner while offline', () => {
    const { client } = renderComponent(<Screen title="Orders">{null}</Screen>);

    act(() => client.connection.reportNetworkState(false));

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('keeps its footer clear of the home indicator', () => {
    renderComponent(<Screen footer={<Text>Total</Text>}>{null}</Screen>);

    expect(screen.UNSAFE_getByType(Footer).props.bottomInset).toBe(TEST_INSETS.bottom);
  });

  test('draws a line below its header once the content has scrolled', () => {
    renderComponent(<Screen title="Profile">{null}</Screen>);

    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset: { y: 20 } } });

    expect(screen.UNSAFE_getByType(Divider).props.className).toBe('opacity-100');
  });

  test('lightens the status bar on charcoal', () => {
    renderComponent(<Screen surface="dark">{null}</Screen>);

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });
});

describe("Android's back button", () => {
  function pressBackInDialog({ isLoading }: { isLoading: boolean }) {
    const onCancel = jest.fn();
    renderComponent(
      <Dialog
        isVisible
        title="Cancel order?"
        message="It is free."
        confirmLabel="Yes"
        isLoading={isLoading}
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    return onCancel;
  }

  test('cancels a dialog', () => {
    expect(pressBackInDialog({ isLoading: false })).toHaveBeenCalledTimes(1);
  });

  test('does not cancel a dialog whose action is running', () => {
    expect(pressBackInDialog({ isLoading: true })).not.toHaveBeenCalled();
  });
});
