import { screen } from '@testing-library/react-native';
import { DeletionRequestsScreen } from '../../src/screens/privacy/DeletionRequestsScreen';
import { MemberDeletionScreen } from '../../src/screens/privacy/MemberDeletionScreen';
import { PrivacyScreen } from '../../src/screens/privacy/PrivacyScreen';
import { ADMIN, buildMember, buildPage } from '../factories/account';
import { pressControl, renderScreen } from '../support/renderScreen';

describe('PrivacyScreen', () => {
  it('shares the export as one file', async () => {
    const { services } = await renderScreen(PrivacyScreen, {
      responses: { 'GET /me/export': new ArrayBuffer(2) },
    });

    await pressControl('Download my data');

    expect(services.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'mezanino-my-data.json' }),
    );
  });

  it('requests deletion only after a confirmation', async () => {
    const { server } = await renderScreen(PrivacyScreen, {
      responses: { 'POST /me/delete-request': buildMember() },
    });
    await pressControl('Request deletion');
    expect(server.getRequests('POST /me/delete-request')).toHaveLength(0);

    await pressControl('Request deletion');

    expect(server.getRequests('POST /me/delete-request')).toHaveLength(1);
  });

  it('offers to withdraw a pending request', async () => {
    await renderScreen(PrivacyScreen, { member: buildMember({ deletionRequested: true }) });

    expect(screen.getByRole('button', { name: 'Withdraw request' })).toBeEnabled();
  });
});

describe('DeletionRequestsScreen', () => {
  it("opens a member's request", async () => {
    const { getNavigations } = await renderScreen(DeletionRequestsScreen, {
      member: ADMIN,
      responses: { 'GET /deletion-requests': buildPage([buildMember()]) },
    });

    await pressControl(/Ana Souza/);

    expect(getNavigations()).toEqual([
      { name: 'MemberDeletion', params: { memberId: 'member-1' } },
    ]);
  });
});

describe('MemberDeletionScreen', () => {
  it.each([
    [[{ kind: 'open_session', message: 'An open check-in' }], 0],
    [[], 1],
  ])('with blockers %j, has %i Delete buttons', async (blockers, expectedCount) => {
    const responses = { 'GET /members/member-1/deletion': { member: buildMember(), blockers } };

    await renderScreen(MemberDeletionScreen, {
      member: ADMIN,
      responses,
      params: { memberId: 'member-1' },
    });

    expect(screen.queryAllByRole('button', { name: 'Delete permanently' })).toHaveLength(
      expectedCount,
    );
  });
});
