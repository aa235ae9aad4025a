import { AdminCompaniesScreen } from '../../screens/accounts/AdminCompaniesScreen';
import { AdminMembersScreen } from '../../screens/accounts/AdminMembersScreen';
import { CompanyFormScreen } from '../../screens/accounts/CompanyFormScreen';
import { MemberFormScreen } from '../../screens/accounts/MemberFormScreen';
import { MemberImportScreen } from '../../screens/accounts/MemberImportScreen';
import { ADMIN_ROLES } from '../roles';

export const accountRoutes = [
  { name: 'AdminMembers', component: AdminMembersScreen, path: 'admin/members' },
  { name: 'MemberForm', component: MemberFormScreen, path: 'admin/member' },
  { name: 'MemberImport', component: MemberImportScreen, path: 'admin/import' },
  { name: 'AdminCompanies', component: AdminCompaniesScreen, path: 'admin/companies' },
  { name: 'CompanyForm', component: CompanyFormScreen, path: 'admin/company' },
].map((route) => ({ ...route, roles: ADMIN_ROLES }));
