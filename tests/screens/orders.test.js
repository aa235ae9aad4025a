import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { OrderQueueScreen } from '../../src/screens/orders/OrderQueueScreen';
import { OrderScreen } from '../../src/screens/orders/OrderScreen';
import { OrdersScreen } from '../../src/screens/orders/OrdersScreen';
import { buildPage, STAFF } from '../factories/account';
import { buildHome } from '../factories/home';
import { buildItem, buildOrder, buildQueueCounts } from '../factories/orders';
import { fillField, pressControl, renderScreen, settleRequests } from '../support/renderScreen';
import { refuseWith } from '../support/services';
import { advanceTime } from '../support/time';

describe('OrderScreen', () => {
  const renderOrder = (params, responses) =>
    renderScreen(OrderScreen, {
      params,
      responses: {
        'GET /items': buildPage([buildItem()]),
        'POST /orders': buildOrder(),
        ...responses,
      },
    });

  it('sends the quantities with the total on screen', async () => {
    const { server } = await renderOrder();
    await pressControl('More: Espresso');
    await pressControl('More: Espresso');
    await fillField('Note for reception', 'Room Ipê');

    await pressControl('Send order');

    expect(server.getRequests('POST /orders')[0].body).toEqual({
      lines: [{ itemId: 'item-1', qty: 2 }],
      note: 'Room Ipê',
      expectedTotalCents: 1200,
    });
  });

  it('opens the history after the order is sent', async () => {
    const { getNavigations } = await renderOrder({ quantities: { 'item-1': 1 } });

    await pressControl('Send order');

    expect(getNavigations()).toEqual([{ name: 'Orders', params: {} }]);
  });

  it('links to an order that is on its way', async () => {
    const home = buildHome({ queueCounts: buildQueueCounts({ openOrderCount: 1 }) });
    const { getNavigations } = await renderOrder(undefined, { 'GET /me/home': home });

    await pressControl(/1 order is on its way/);

    expect(getNavigations()).toMatchObject([{ name: 'Orders' }]);
  });

  it('cannot send an empty order', async () => {
    await renderOrder();

    expect(screen.getByRole('button', { name: 'Send order' })).toBeDisabled();
  });

  it('stops a quantity at 20', async () => {
    await renderOrder({ quantities: { 'item-1': 20 } });

    expect(screen.getByRole('button', { name: 'More: Espresso' })).toBeDisabled();
  });

  it('orders for the target member', async () => {
    const params = { memberId: 'member-2', memberName: 'Caio', quantities: { 'item-1': 1 } };
    const { server } = await renderOrder(params);

    await pressControl('Send order');

    expect(server.getRequests('POST /orders')[0].body.memberId).toBe('member-2');
  });

  it('says when a repeated order holds an item that left the menu', async () => {
    await renderOrder({ quantities: { 'item-1': 1, 'archived-item': 3 } });

    expect(screen.getByText(/no longer on the menu/)).toBeOnTheScreen();
    expect(screen.getByText('1 item')).toBeOnTheScreen();
  });

  it('shows the new total after the price has changed', async () => {
    const { server } = await renderOrder(
      { quantities: { 'item-1': 2 } },
      { 'POST /orders': refuseWith(409) },
    );
    server.setResponse('GET /items', buildPage([buildItem({ priceCents: 700 })]));

    await pressControl('Send order');

    expect(screen.getByText('R$ 14,00')).toBeOnTheScreen();
  });

  it('retries with the same Idempotency-Key', async () => {
    const { server } = await renderOrder(
      { quantities: { 'item-1': 1 } },
      { 'POST /orders': refuseWith(504) },
    );
    await pressControl('Send order');

    await pressControl('Try again');

    const [first, second] = server.getRequests('POST /orders');
    expect(second.headers['Idempotency-Key']).toMatch(first.headers['Idempotency-Key']);
  });

  it('loads every page of the catalogue', async () => {
    const firstPage = buildPage([buildItem()], { nextCursor: 'next' });
    const lastPage = buildPage([buildItem({ id: 'item-2', name: 'Guaraná' })]);

    await renderOrder(
      {},
      { 'GET /items': ({ params }) => [200, params.cursor ? lastPage : firstPage] },
    );

    expect(await screen.findByText('Guaraná')).toBeOnTheScreen();
  });
});

describe('OrdersScreen', () => {
  const renderHistory = (...orders) =>
    renderScreen(OrdersScreen, {
      responses: { 'GET /orders': buildPage(orders), 'PATCH /orders/order-1': buildOrder() },
    });

  it('shows the empty state', async () => {
    await renderHistory();

    expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  });

  it('cancels a sent order after a confirmation', async () => {
    const { server } = await renderHistory(buildOrder());
    await pressControl('Cancel order');

    await pressControl('Cancel order');

    expect(server.getRequests('PATCH /orders/order-1')).toMatchObject([
      { body: { state: 'cancelled' } },
    ]);
  });

  it('disables the cancellation when offline', async () => {
    const { goOffline } = await renderHistory(buildOrder());

    await goOffline();

    expect(screen.getByRole('button', { name: 'Cancel order' })).toBeDisabled();
  });

  it.each([
    ['delivered', '09:32 · R$ 12,00'],
    ['cancelled', '09:32'],
  ])('describes a %s order as "%s"', async (state, expectedText) => {
    await renderHistory(buildOrder({ state }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no cancellation once the order is being prepared', async () => {
    await renderHistory(buildOrder({ state: 'preparing' }));

    expect(screen.getByText('Preparing')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel order')).toBeNull();
  });

  it('opens the catalogue with the quantities of an earlier order', async () => {
    const { getNavigations } = await renderHistory(buildOrder({ state: 'delivered' }));

    await pressControl('Order again');

    expect(getNavigations()).toEqual([{ name: 'Order', params: { quantities: { 'item-1': 2 } } }]);
  });
});

describe('OrderQueueScreen', () => {
  const renderQueue = (updateResponse = buildOrder()) =>
    renderScreen(OrderQueueScreen, {
      member: STAFF,
      responses: {
        'GET /orders': buildPage([buildOrder()]),
        'GET /queue-counts': buildQueueCounts(),
        'PATCH /orders/order-1': updateResponse,
      },
    });

  it('shows the count and the waiting time', async () => {
    await renderQueue();

    expect(screen.getByText('To do · 1')).toBeOnTheScreen();
    expect(screen.getByText('9 min ago · R$ 12,00')).toBeOnTheScreen();
  });

  it.each([
    ['Prepare', 'preparing'],
    ['Mark delivered', 'delivered'],
  ])('sends "%s" in one tap', async (label, state) => {
    const { server } = await renderQueue();

    await pressControl(label);

    expect(server.getRequests('PATCH /orders/order-1')[0].body).toEqual({ state });
  });

  it('names the member in the confirmation of a cancellation', async () => {
    await renderQueue();

    await pressControl('Cancel');

    expect(screen.getByText('Ana Souza · 2 × Espresso · R$ 12,00')).toBeOnTheScreen();
  });

  it('does not deliver the next order on a double tap', async () => {
    const { server } = await renderQueue();
    server.setResponse('GET /orders', buildPage([buildOrder({ id: 'order-2' })]));
    await pressControl('Mark delivered');

    await pressControl('Mark delivered');

    expect(server.getRequests('PATCH /orders/order-2')).toHaveLength(0);
  });

  it('delivers the next order on a tap one second later', async () => {
    const { server } = await renderQueue();
    server.setResponse('GET /orders', buildPage([buildOrder({ id: 'order-2' })]));
    await pressControl('Mark delivered');
    await advanceTime(1000);

    await pressControl('Mark delivered');

    expect(server.getRequests('PATCH /orders/order-2')).toHaveLength(1);
  });

  it('refetches the count on pull to refresh', async () => {
    const { server } = await renderQueue();
    server.setResponse('GET /queue-counts', buildQueueCounts({ openOrderCount: 2 }));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await settleRequests();

    expect(screen.getByText('To do · 2')).toBeOnTheScreen();
  });

  it('explains a lost race after the card has left the queue', async () => {
    const message = 'This order was already cancelled.';
    const { server } = await renderQueue(refuseWith(409, { message }));
    server.setResponse('GET /orders', buildPage([]));

    await pressControl('Mark delivered');

    expect(screen.getByText('No orders waiting')).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
