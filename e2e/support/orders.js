/** Sends an order of `quantities`, keyed by item name. */
async function placeOrder(client, quantities, note = '') {
  const { items } = await client.get('/items');
  const lines = Object.entries(quantities).map(([name, qty]) => ({
    itemId: items.find((item) => item.name === name).id,
    qty,
  }));
  return client.post('/orders', { lines, note });
}

/** Returns the card of `memberName` in the order or print queue. */
function getQueueCard(page, memberName) {
  return page.getByRole('group', { name: memberName });
}

module.exports = { getQueueCard, placeOrder };
