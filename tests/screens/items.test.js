import { screen } from '@testing-library/react-native';
import { AdminItemsScreen } from '../../src/screens/items/AdminItemsScreen';
import { ItemFormScreen } from '../../src/screens/items/ItemFormScreen';
import { buildPage } from '../factories/account';
import { buildItem } from '../factories/orders';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';

describe('item administration', () => {
  const renderEditForm = () =>
    renderScreen(ItemFormScreen, {
      params: { itemId: 'item-1' },
      responses: {
        'GET /items/item-1': buildItem(),
        'PATCH /items/item-1': buildItem(),
        'DELETE /items/item-1': buildItem({ isArchived: true }),
      },
    });

  it('lists archived items after the menu', async () => {
    const items = [buildItem({ id: 'item-2', name: 'Chá', active: false }), buildItem()];

    await renderScreen(AdminItemsScreen, { responses: { 'GET /items': buildPage(items) } });

    expect(screen.root).toHaveTextContent(/On the menu.*Espresso.*Off the menu.*Chá/);
  });

  it('creates an item with a typed price and a chosen icon', async () => {
    const responses = { 'POST /items': buildItem() };
    const { server } = await renderScreen(ItemFormScreen, { responses });
    await fillField('Name', 'Guaraná');
    await fillField('Price', '5,50');
    await pressControl('Soft drink', 'radio');

    await pressControl('Save');

    expect(server.getRequests('POST /items')[0].body).toEqual({
      name: 'Guaraná',
      priceCents: 550,
      icon: 'soft_drink',
      active: true,
    });
  });

  it('takes an item off the menu without sending its other fields', async () => {
    const { server } = await renderEditForm();
    await pressControl('On the menu', 'switch');

    await pressControl('Save changes');

    const [{ body }] = server.getRequests('PATCH /items/item-1');
    expect(body).toEqual({ active: false });
  });

  it('says that a deleted item with orders was archived', async () => {
    await renderEditForm();
    await pressControl('Delete item');

    await pressControl('Delete item');

    expect(screen.getByText('Item archived, since it has orders')).toBeOnTheScreen();
  });
});
