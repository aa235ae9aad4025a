import { screen } from '@testing-library/react-native';
import { PasswordChangeScreen } from '../../src/screens/profile/PasswordChangeScreen';
import { ProfileFormScreen } from '../../src/screens/profile/ProfileFormScreen';
import { ProfileScreen } from '../../src/screens/profile/ProfileScreen';
import { buildMember, buildOffice } from '../factories/account';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

describe('ProfileScreen', () => {
  it("shows the member's phone", async () => {
    await renderScreen(ProfileScreen, { member: buildMember({ phone: '(11) 90000-0103' }) });

    expect(screen.getByText('(11) 90000-0103')).toBeVisible();
  });

  it('shows the app version', async () => {
    await renderScreen(ProfileScreen);

    expect(screen.getByText('Mezanino, version 1.2.3')).toBeVisible();
  });

  it('saves only the notification category that was toggled', async () => {
    const responses = { 'PATCH /me': buildMember() };
    const { server } = await renderScreen(ProfileScreen, { responses });

    await pressControl('Notices', 'switch');

    expect(server.getRequests('PATCH /me')[0].body).toEqual({ prefs: { notices: false } });
  });

  it('restores a toggle that could not be saved, and says why', async () => {
    await renderScreen(ProfileScreen, { responses: { 'PATCH /me': refuseWith(503) } });

    await pressControl('Notices', 'switch');

    expect(screen.getByRole('switch', { name: 'Notices' })).toBeChecked();
    expect(screen.getByText('Refused by the server.')).toBeVisible();
  });

  it('disables the toggles when offline', async () => {
    const { goOffline } = await renderScreen(ProfileScreen);

    await goOffline();

    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(5);
  });

  it.each(['staff', 'admin'])('shows role=%s no toggle for member notifications', async (role) => {
    await renderScreen(ProfileScreen, { member: buildMember({ role }) });

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('stores the chosen theme', async () => {
    const { store } = await renderScreen(ProfileScreen);
    await pressControl(/^Theme/);

    await pressControl('Dark', 'radio');

    expect(store.getState().preferences.colorScheme).toBe('dark');
  });

  it.each([
    [/Call reception/, 'button', 'tel:1130000100'],
    [/Help centre/, 'link', 'https://example.com/help'],
  ])('opens the URL of %s', async (name, role, expectedUrl) => {
    const office = buildOffice({
      receptionPhone: '(11) 3000-0100',
      helpUrl: 'https://example.com/help',
    });
    const { services } = await renderScreen(ProfileScreen, {
      responses: { 'GET /office': office },
    });

    await pressControl(name, role);

    expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });
});

describe('PasswordChangeScreen', () => {
  it.each([
    ['short', 'Use at least 8 characters.'],
    ['long enough', 'This is not your current password.'],
  ])('shows the field error for the new password %j', async (newPassword, expectedMessage) => {
    const fields = { currentPassword: 'This is not your current password.' };
    const responses = { 'POST /me/password': refuseWith(422, { fields }) };
    await renderScreen(PasswordChangeScreen, { responses });
    await fillField('Current password', 'wrong');
    await fillField('New password', newPassword);

    await pressControl('Save password');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('ProfileFormScreen', () => {
  it("shows the server's field error once, beside its field", async () => {
    const refusal = refuseWith(422, { fields: { phone: 'Enter a phone number.' } });
    await renderScreen(ProfileFormScreen, { responses: { 'PATCH /me': refusal } });
    await fillField('Phone', '12');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a phone number.');
  });
});
