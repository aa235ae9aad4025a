module.exports = [
  { name: 'home', account: 'member', path: '/', queryPath: '/me/home' },
  { name: 'home-empty', account: 'newMember', path: '/' },
];
