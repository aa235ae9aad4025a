import { useDispatch } from 'react-redux';
import { useSignIn } from '../../src/features/auth/hooks';
import { signOut } from '../../src/features/auth/session';
import { useCurrentMember } from '../../src/shared/state/session';
import { ListRow, RowGroup, SectionHeader, WriteFeedback } from '../../src/shared/ui';
import accounts from '../accounts.json';

export function AccountSwitcher({ onSwitch }) {
  const dispatch = useDispatch();
  const currentMember = useCurrentMember();
  const signIn = useSignIn({ onSignedIn: onSwitch });

  async function switchAccount({ email, password }) {
    if (currentMember) await dispatch(signOut());
    await signIn.submit({ body: { email, password } });
  }

  return (
    <>
      <SectionHeader title="Account" />
      <WriteFeedback write={signIn} />
      <RowGroup>
        {accounts.map((account) => (
          <ListRow
            key={account.email}
            title={account.email}
            badge={{
              label: account.role,
              tone: account.email === currentMember?.email ? 'green' : 'neutral',
            }}
            onPress={() => switchAccount(account)}
          />
        ))}
      </RowGroup>
    </>
  );
}
