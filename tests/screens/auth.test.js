import { screen } from '@testing-library/react-native';
import { PasswordResetScreen } from '../../src/screens/auth/PasswordResetScreen';
import { SignInScreen } from '../../src/screens/auth/SignInScreen';
import { buildMember } from '../factories/account';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

async function submitSignIn(response) {
  const view = await renderScreen(SignInScreen, {
    member: null,
    responses: { 'POST /auth/login': response },
  });
  await fillField('E-mail', 'ana@example.com');
  await fillField('Password', 'a password');
  await pressControl('Sign in');
  return view;
}

describe('SignInScreen', () => {
  it('stores both tokens after a sign-in', async () => {
    const tokens = { accessToken: 'new-access', refreshToken: 'new-refresh' };

    const { services } = await submitSignIn({ ...tokens, member: buildMember() });

    expect(services.tokenStorage.save).toHaveBeenCalledWith(expect.objectContaining(tokens));
  });

  it("shows the server's refusal and keeps the e-mail", async () => {
    await submitSignIn(refuseWith(401, { message: 'Wrong e-mail or password.' }));

    expect(screen.getByText('Wrong e-mail or password.')).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
  });

  it('marks empty fields as required', async () => {
    await renderScreen(SignInScreen, { member: null });

    await pressControl('Sign in');

    expect(screen.getAllByText('This is required.')).toHaveLength(2);
  });
});

describe('PasswordResetScreen', () => {
  it('confirms that the link was requested', async () => {
    await renderScreen(PasswordResetScreen, {
      member: null,
      params: { email: 'ana@example.com' },
      responses: { 'POST /auth/reset': '' },
    });

    await pressControl('Send link');

    expect(screen.getByText(/If ana@example.com has an account/)).toBeVisible();
  });
});
