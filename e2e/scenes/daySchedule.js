module.exports = [
  {
    name: 'day-schedule',
    account: 'staff',
    path: '/schedule',
    queryPath: '/day-schedule',
    emptyResponse: { items: [], nextCursor: null },
  },
];
