const [admin, staff, member, newMember] = require('../../dev/accounts.json');

module.exports = { ACCOUNTS: { admin, staff, member, newMember } };
