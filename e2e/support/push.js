/** Returns a `beforeLoad` function that sets the fake PushService's permission. */
function setPushPermission(permission) {
  return (page) =>
    page.addInitScript(
      (value) => localStorage.setItem('mezanino.dev.pushPermission', value),
      permission,
    );
}

module.exports = { setPushPermission };
