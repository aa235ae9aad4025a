const { checkInAt } = require('./checkins');

/** Sells the new member a package that is valid until tomorrow. */
async function sellPackage({ createClient }, terms) {
  const { member } = await createClient('newMember');
  const adminClient = await createClient('admin');
  await adminClient.post('/packages', { memberId: member.id, validUntil: '2027-01-13', ...terms });
}

/** Leaves the new member 15 minutes of a 3-hour package. */
async function createLowPackage(fixtures) {
  await sellPackage(fixtures, { totalMinutes: 180 });
  await checkInAt(fixtures, 'newMember', '07:00');
  await (await fixtures.createClient('newMember')).post('/sessions/checkout', {});
}

module.exports = { createLowPackage, sellPackage };
