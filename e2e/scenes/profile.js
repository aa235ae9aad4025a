module.exports = [
  { name: 'profile', account: 'member', path: '/profile' },
  { name: 'profile-form', account: 'member', path: '/profile/edit' },
];
