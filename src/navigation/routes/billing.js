import { AdminInvoicesScreen } from '../../screens/billing/AdminInvoicesScreen';
import { BillingScreen } from '../../screens/billing/BillingScreen';
import { ChargeFormScreen } from '../../screens/billing/ChargeFormScreen';
import { InvoiceFormScreen } from '../../screens/billing/InvoiceFormScreen';
import { InvoiceScreen } from '../../screens/billing/InvoiceScreen';
import { InvoicesScreen } from '../../screens/billing/InvoicesScreen';
import { MonthCloseScreen } from '../../screens/billing/MonthCloseScreen';
import { SlipFormScreen } from '../../screens/billing/SlipFormScreen';
import { StatementScreen } from '../../screens/billing/StatementScreen';
import { ADMIN_ROLES, ALL_ROLES, MEMBER_ROLES, STAFF_ROLES } from '../roles';

export const billingRoutes = [
  {
    name: 'Billing',
    component: BillingScreen,
    path: 'billing',
    roles: MEMBER_ROLES,
    tab: { index: 3, labelKey: 'invoices.billing', icon: 'wallet-outline', activeIcon: 'wallet' },
  },
  { name: 'Invoice', component: InvoiceScreen, path: 'invoices/:invoiceId', roles: ALL_ROLES },
  { name: 'Invoices', component: InvoicesScreen, path: 'invoices', roles: STAFF_ROLES },
  { name: 'Statement', component: StatementScreen, path: 'statement', roles: STAFF_ROLES },
  { name: 'ChargeForm', component: ChargeFormScreen, path: 'charge', roles: STAFF_ROLES },
  {
    name: 'AdminInvoices',
    component: AdminInvoicesScreen,
    path: 'admin/invoices',
    roles: ADMIN_ROLES,
  },
  { name: 'InvoiceForm', component: InvoiceFormScreen, path: 'admin/invoice', roles: ADMIN_ROLES },
  {
    name: 'SlipForm',
    component: SlipFormScreen,
    path: 'admin/slip/:invoiceId',
    roles: ADMIN_ROLES,
  },
  {
    name: 'MonthClose',
    component: MonthCloseScreen,
    path: 'admin/month-close',
    roles: ADMIN_ROLES,
  },
];
