async function buildSlot(client, roomName, startTime, endTime, day = '2027-01-12') {
  const { items } = await client.get('/rooms');
  return {
    roomId: items.find((room) => room.name === roomName).id,
    start: `${day}T${startTime}:00-03:00`,
    end: `${day}T${endTime}:00-03:00`,
  };
}

async function buildReservationPath(...slotArguments) {
  return `/book?${new URLSearchParams(await buildSlot(...slotArguments))}`;
}

async function bookRoom(client, ...slotArguments) {
  const slot = await buildSlot(client, ...slotArguments);
  return client.post('/reservations', { ...slot, title: 'Client meeting' });
}

async function sumUsedMinutes(client) {
  const { items } = await client.get('/packages');
  return items.reduce((sum, hourPackage) => sum + hourPackage.usedMinutes, 0);
}

module.exports = { bookRoom, buildReservationPath, sumUsedMinutes };
