import { screen } from '@testing-library/react-native';
import { AdminCompaniesScreen } from '../../src/screens/accounts/AdminCompaniesScreen';
import { AdminMembersScreen } from '../../src/screens/accounts/AdminMembersScreen';
import { CompanyFormScreen } from '../../src/screens/accounts/CompanyFormScreen';
import { MemberFormScreen } from '../../src/screens/accounts/MemberFormScreen';
import { MemberImportScreen } from '../../src/screens/accounts/MemberImportScreen';
import { buildMember, buildPage } from '../factories/account';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

const COMPANY = { id: 'company-1', name: 'Nuvem', taxId: '12ABC34501DE35', memberCount: 2 };

describe('AdminMembersScreen', () => {
  it.each([
    [{ isInvitationPending: true }, 'Pending'],
    [{ active: false }, 'Deactivated'],
    [{ role: 'staff' }, 'Reception'],
  ])('labels a member with %j as %s', async (values, expectedLabel) => {
    const responses = { 'GET /members': buildPage([buildMember(values)]) };

    await renderScreen(AdminMembersScreen, { responses });

    const row = screen.getByRole('button', { name: /Ana Souza/ });
    expect(row).toHaveTextContent(expectedLabel, { exact: false });
  });
});

describe('MemberFormScreen', () => {
  const UPDATE_ROUTE = 'PATCH /members/member-1';

  function renderMember(values, responses) {
    const member = buildMember(values);
    return renderScreen(MemberFormScreen, {
      params: { memberId: member.id },
      responses: { 'GET /members/member-1': member, [UPDATE_ROUTE]: member, ...responses },
    });
  }

  it('invites a member of a company that is created in the form', async () => {
    const { server } = await renderScreen(MemberFormScreen, {
      responses: {
        'GET /companies': buildPage([]),
        'POST /companies': COMPANY,
        'POST /members': buildMember(),
      },
    });
    await fillField('Name', 'Lia Martins');
    await fillField('E-mail', 'lia@example.com');
    await pressControl('Company: No company');
    await fillField('Search or add a company', 'Nuvem');
    await pressControl('Add “Nuvem”');

    await pressControl('Send invitation');

    expect(server.getRequests('POST /members')[0].body).toMatchObject({
      email: 'lia@example.com',
      role: 'member',
      companyId: COMPANY.id,
    });
  });

  it('warns that a role change signs the member out', async () => {
    await renderMember();
    await pressControl('Role: Member');

    await pressControl(/^Reception/, 'radio');

    expect(screen.getByText('Saving signs Ana Souza out on every device.')).toBeVisible();
  });

  it('sends only the edited field after the member is refetched with other values', async () => {
    const { server } = await renderMember({ active: false });
    await fillField('Name', 'Ana Lima');
    server.setResponse('GET /members/member-1', buildMember({ role: 'staff' }));
    await pressControl('Reactivate account');

    await pressControl('Save changes');

    const bodies = server.getRequests(UPDATE_ROUTE).map(({ body }) => body);
    expect(bodies).toEqual([{ active: true }, { name: 'Ana Lima' }]);
  });

  it('resends a pending invitation', async () => {
    const responses = { 'POST /members/member-1/invitation': buildMember() };
    await renderMember({ isInvitationPending: true }, responses);

    await pressControl('Resend invitation');

    expect(screen.getByText('Invitation sent to ana@example.com')).toBeVisible();
  });

  it('shows why a deactivation was refused', async () => {
    await renderMember({}, { [UPDATE_ROUTE]: refuseWith(409) });
    await pressControl(/^Deactivate account/);

    await pressControl('Deactivate account');

    expect(screen.getByText('Refused by the server.')).toBeVisible();
  });
});

describe('AdminCompaniesScreen', () => {
  it('shows the punctuated CNPJ and the member count', async () => {
    const responses = { 'GET /companies': buildPage([COMPANY]) };

    await renderScreen(AdminCompaniesScreen, { responses });

    expect(screen.getByText('2 members 12.ABC.345/01DE-35')).toBeVisible();
  });
});

describe('CompanyFormScreen', () => {
  it.each([
    [2, 0],
    [0, 1],
  ])('with %i members, has %i Delete buttons', async (memberCount, expectedCount) => {
    await renderScreen(CompanyFormScreen, {
      params: { companyId: COMPANY.id },
      responses: {
        'GET /companies/company-1': { ...COMPANY, memberCount },
        'GET /members': buildPage([]),
      },
    });

    expect(screen.queryAllByText('Delete company')).toHaveLength(expectedCount);
  });

  it('shows an invalid CNPJ beside its field', async () => {
    const refusal = refuseWith(422, { fields: { taxId: 'This is not a valid CNPJ.' } });
    await renderScreen(CompanyFormScreen, { responses: { 'POST /companies': refusal } });
    await fillField('Name', 'Nuvem');
    await fillField('CNPJ', '123');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('This is not a valid CNPJ.');
  });
});

describe('MemberImportScreen', () => {
  const IMPORT_ROUTE = 'POST /members/import';
  const PREVIEW = {
    newMemberCount: 1,
    existingMemberCount: 0,
    newCompanyCount: 0,
    ignoredColumns: [],
    previewRows: [{ line: 2, name: 'Inês', email: 'ines@example.com', isNew: true }],
  };

  const CSV_FILE = { name: 'members.csv', sizeBytes: 80, formPart: '' };

  async function pickFile(response, fileValues) {
    const view = await renderScreen(MemberImportScreen, {
      responses: { [IMPORT_ROUTE]: response },
    });
    view.services.files.pickDocument.mockResolvedValue({ ...CSV_FILE, ...fileValues });
    await pressControl('Choose a CSV file');
    return view;
  }

  it('sends the file as a preview first, and as an import after confirmation', async () => {
    const { server } = await pickFile(PREVIEW);

    await pressControl('Import 1 member');

    const previewValues = server
      .getRequests(IMPORT_ROUTE)
      .map(({ body }) => body.getAll('preview'));
    expect(previewValues).toEqual([['true'], []]);
  });

  it('names the line and cause of an invalid row', async () => {
    const rowErrors = [{ line: 7, message: 'Name: This is required.' }];

    await pickFile(refuseWith(422, { rowErrors, rowErrorCount: 1 }));

    expect(screen.getByText('Line 7')).toBeVisible();
    expect(screen.getByText('Name: This is required.')).toBeVisible();
  });

  it('retries a failed preview with the picked file', async () => {
    const { server, services } = await pickFile(refuseWith(503));
    server.setResponse(IMPORT_ROUTE, PREVIEW);

    await pressControl('Try again');

    expect(screen.getByText('1 new member')).toBeVisible();
    expect(services.files.pickDocument).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{ sizeBytes: 0 }, 'This file is empty or could not be read. Choose another.'],
    [{ name: 'members.xlsx' }, 'members.xlsx cannot be sent. Accepted types: CSV.'],
  ])('refuses a file with %j before the upload', async (fileValues, expectedMessage) => {
    const { server } = await pickFile(PREVIEW, fileValues);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(server.getRequests(IMPORT_ROUTE)).toEqual([]);
  });

  it('cannot import after a previewed file is changed for a refused one', async () => {
    const { services } = await pickFile(PREVIEW);
    services.files.pickDocument.mockResolvedValue({ ...CSV_FILE, sizeBytes: 0 });

    await pressControl('Change');

    expect(screen.queryByText('Import 1 member')).toBeNull();
  });
});
