/** `name` is the whole accessible name, or a RegExp. `scope` is a page or a locator. */
function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

function pressButton(scope, name) {
  return getButton(scope, name).click();
}

function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Ignores the screens that stay mounted behind the current one. */
function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

function getSheet(page) {
  return page.getByRole('dialog').last();
}

function fillField(scope, label, text) {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Opens a SelectField or DateField and picks `optionName`. */
async function pickOption(page, fieldLabel, optionName) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await getSheet(page).getByRole('radio', { name: optionName, exact: true }).click();
}

/** Presses the button that opens a file picker, and answers it with `file`. */
async function pickFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

async function submitSignIn(page, { email, password }) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

module.exports = {
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  pickFile,
  pickOption,
  pressButton,
  selectTab,
  submitSignIn,
};
