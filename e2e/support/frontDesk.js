const { pressButton } = require('./locators');

/** Picks a member in the form of reception's Log. */
async function pickMember(page, name) {
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(`^${name}`));
}

module.exports = { pickMember };
