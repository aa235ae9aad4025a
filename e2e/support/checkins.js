const { NOW } = require('./servers');

function setTimeOfDay(server, timeOfDay) {
  return server.setClock(NOW.replace(/T\d\d:\d\d/, `T${timeOfDay}`));
}

/** Checks an account in at `timeOfDay` today, then returns the server's clock to NOW. */
async function checkInAt({ server, createClient }, accountName, timeOfDay) {
  await setTimeOfDay(server, timeOfDay);
  await (await createClient(accountName)).post('/sessions/checkin', {});
  await server.setClock(NOW);
}

module.exports = { checkInAt, setTimeOfDay };
