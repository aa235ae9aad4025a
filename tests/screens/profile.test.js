import { screen } from '@testing-library/react-native';
import { ProfileFormScreen } from '../../src/screens/profile/ProfileFormScreen';
import { ProfileScreen } from '../../src/screens/profile/ProfileScreen';
import { buildMember } from '../factories/account';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

describe('ProfileScreen', () => {
  it("shows the member's phone", async () => {
    await renderScreen(ProfileScreen, { member: buildMember({ phone: '(11) 90000-0103' }) });

    expect(screen.getByText('(11) 90000-0103')).toBeVisible();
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
