// Generated from server/openapi.json by `npm run generate`. Do not edit.
import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query({
      query: () => ({ url: `/health` }),
    }),
    getReadiness: build.query({
      query: () => ({ url: `/ready` }),
    }),
    getJobHealth: build.query({
      query: () => ({ url: `/health/jobs` }),
    }),
    getAvailability: build.query({
      query: (queryArg) => ({
        url: `/availability`,
        params: {
          date: queryArg.date,
          memberId: queryArg.memberId,
        },
      }),
    }),
    listDaySchedule: build.query({
      query: (queryArg) => ({
        url: `/day-schedule`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          date: queryArg.date,
        },
      }),
    }),
    listReservations: build.query({
      query: (queryArg) => ({
        url: `/reservations`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
          period: queryArg.period,
          roomId: queryArg.roomId,
          date: queryArg.date,
        },
      }),
    }),
    createReservation: build.mutation({
      query: (queryArg) => ({
        url: `/reservations`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    quoteReservation: build.query({
      query: (queryArg) => ({
        url: `/reservations/quote`,
        params: {
          roomId: queryArg.roomId,
          start: queryArg.start,
          end: queryArg.end,
          memberId: queryArg.memberId,
          reservationId: queryArg.reservationId,
        },
      }),
    }),
    getReservation: build.query({
      query: (queryArg) => ({
        url: `/reservations/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateReservation: build.mutation({
      query: (queryArg) => ({
        url: `/reservations/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    cancelReservation: build.mutation({
      query: (queryArg) => ({
        url: `/reservations/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
        params: {
          expectNoCharge: queryArg.expectNoCharge,
        },
      }),
    }),
    listVisitors: build.query({
      query: (queryArg) => ({
        url: `/visitors`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
        },
      }),
    }),
    createVisitor: build.mutation({
      query: (queryArg) => ({
        url: `/visitors`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listTodayVisitors: build.query({
      query: (queryArg) => ({
        url: `/visitors/today`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getVisitor: build.query({
      query: (queryArg) => ({
        url: `/visitors/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateVisitor: build.mutation({
      query: (queryArg) => ({
        url: `/visitors/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    deleteVisitor: build.mutation({
      query: (queryArg) => ({
        url: `/visitors/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    recordVisitorArrival: build.mutation({
      query: (queryArg) => ({
        url: `/visitors/${encodeURIComponent(String(queryArg.id))}/arrival`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listAlerts: build.query({
      query: (queryArg) => ({
        url: `/alerts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
        },
      }),
    }),
    createAlert: build.mutation({
      query: (queryArg) => ({
        url: `/alerts`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listTodayEntries: build.query({
      query: (queryArg) => ({
        url: `/alerts/today`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listWaitingMail: build.query({
      query: (queryArg) => ({
        url: `/alerts/mail`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createMailWithPhoto: build.mutation({
      query: (queryArg) => ({
        url: `/alerts/mail`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    markAllAlertsRead: build.mutation({
      query: () => ({ url: `/alerts/read`, method: 'POST' }),
    }),
    withdrawAlert: build.mutation({
      query: (queryArg) => ({
        url: `/alerts/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    markAlertRead: build.mutation({
      query: (queryArg) => ({
        url: `/alerts/${encodeURIComponent(String(queryArg.id))}/read`,
        method: 'POST',
      }),
    }),
    replyToAlert: build.mutation({
      query: (queryArg) => ({
        url: `/alerts/${encodeURIComponent(String(queryArg.id))}/reply`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    collectMail: build.mutation({
      query: (queryArg) => ({
        url: `/alerts/${encodeURIComponent(String(queryArg.id))}/collection`,
        method: 'POST',
      }),
    }),
    downloadAlertPhoto: build.query({
      query: (queryArg) => ({
        url: `/alerts/${encodeURIComponent(String(queryArg.id))}/photo`,
      }),
    }),
    listMessages: build.query({
      query: (queryArg) => ({
        url: `/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
          q: queryArg.q,
        },
      }),
    }),
    createMessage: build.mutation({
      query: (queryArg) => ({
        url: `/messages`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getCalendarFeed: build.query({
      query: () => ({ url: `/me/calendar-feed` }),
    }),
    createCalendarFeed: build.mutation({
      query: () => ({ url: `/me/calendar-feed`, method: 'PUT' }),
    }),
    revokeCalendarFeed: build.mutation({
      query: () => ({ url: `/me/calendar-feed`, method: 'DELETE' }),
    }),
    downloadCalendarFeed: build.query({
      query: (queryArg) => ({
        url: `/calendar.ics`,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    getHome: build.query({
      query: () => ({ url: `/me/home` }),
    }),
    getQueueCounts: build.query({
      query: () => ({ url: `/queue-counts` }),
    }),
    listPrintJobs: build.query({
      query: (queryArg) => ({
        url: `/print-jobs`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
          view: queryArg.view,
        },
      }),
    }),
    createPrintJob: build.mutation({
      query: (queryArg) => ({
        url: `/print-jobs`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    updatePrintJob: build.mutation({
      query: (queryArg) => ({
        url: `/print-jobs/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    downloadPrintJobFile: build.query({
      query: (queryArg) => ({
        url: `/print-jobs/${encodeURIComponent(String(queryArg.id))}/file`,
      }),
    }),
    listOrders: build.query({
      query: (queryArg) => ({
        url: `/orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
          view: queryArg.view,
        },
      }),
    }),
    createOrder: build.mutation({
      query: (queryArg) => ({
        url: `/orders`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    updateOrder: build.mutation({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    listSessions: build.query({
      query: (queryArg) => ({
        url: `/sessions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
        },
      }),
    }),
    getCheckInStatus: build.query({
      query: (queryArg) => ({
        url: `/sessions/current`,
        params: {
          memberId: queryArg.memberId,
        },
      }),
    }),
    listAttendance: build.query({
      query: (queryArg) => ({
        url: `/sessions/attendance`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          group: queryArg.group,
        },
      }),
    }),
    getSessionCounts: build.query({
      query: () => ({ url: `/sessions/counts` }),
    }),
    checkInMember: build.mutation({
      query: (queryArg) => ({
        url: `/sessions/checkin`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    checkOutMember: build.mutation({
      query: (queryArg) => ({
        url: `/sessions/checkout`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getSession: build.query({
      query: (queryArg) => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    correctSession: build.mutation({
      query: (queryArg) => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    confirmSession: build.mutation({
      query: (queryArg) => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.id))}/confirm`,
        method: 'POST',
      }),
    }),
    acceptSession: build.mutation({
      query: (queryArg) => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.id))}/accept`,
        method: 'POST',
      }),
    }),
    quoteSessionCorrection: build.query({
      query: (queryArg) => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.id))}/quote`,
        params: {
          outAt: queryArg.outAt,
        },
      }),
    }),
    listInvoices: build.query({
      query: (queryArg) => ({
        url: `/invoices`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
          state: queryArg.state,
          month: queryArg.month,
          awaitingSlip: queryArg.awaitingSlip,
          includeLines: queryArg.includeLines,
          q: queryArg.q,
        },
      }),
    }),
    createInvoice: build.mutation({
      query: (queryArg) => ({
        url: `/invoices`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    exportInvoices: build.query({
      query: (queryArg) => ({
        url: `/invoices/export`,
        params: {
          month: queryArg.month,
        },
      }),
    }),
    previewInvoice: build.query({
      query: (queryArg) => ({
        url: `/invoices/preview`,
        params: {
          month: queryArg.month,
          memberId: queryArg.memberId,
        },
      }),
    }),
    getInvoice: build.query({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateInvoice: build.mutation({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    voidInvoice: build.mutation({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    recordPayment: build.mutation({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/payment`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    reversePayment: build.mutation({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/payment`,
        method: 'DELETE',
      }),
    }),
    downloadSlip: build.query({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/slip`,
      }),
    }),
    attachSlip: build.mutation({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/slip`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    getStatement: build.query({
      query: (queryArg) => ({
        url: `/statement`,
        params: {
          month: queryArg.month,
          memberId: queryArg.memberId,
        },
      }),
    }),
    exportStatement: build.query({
      query: (queryArg) => ({
        url: `/statement/export`,
        params: {
          month: queryArg.month,
          memberId: queryArg.memberId,
        },
      }),
    }),
    createCharge: build.mutation({
      query: (queryArg) => ({
        url: `/charges`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    changePassword: build.mutation({
      query: (queryArg) => ({
        url: `/me/password`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    signIn: build.mutation({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    refreshTokens: build.mutation({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    signOut: build.mutation({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    requestPasswordReset: build.mutation({
      query: (queryArg) => ({
        url: `/auth/reset`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    confirmPasswordReset: build.mutation({
      query: (queryArg) => ({
        url: `/auth/reset/confirm`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getUnreadCounts: build.query({
      query: () => ({ url: `/me/unread` }),
    }),
    previewBillingRun: build.query({
      query: (queryArg) => ({
        url: `/billing-runs/preview`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          month: queryArg.month,
        },
      }),
    }),
    createBillingRun: build.mutation({
      query: (queryArg) => ({
        url: `/billing-runs`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    inviteMember: build.mutation({
      query: (queryArg) => ({
        url: `/members`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listMembers: build.query({
      query: (queryArg) => ({
        url: `/members`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          q: queryArg.q,
          role: queryArg.role,
          active: queryArg.active,
          companyId: queryArg.companyId,
          isInvitationPending: queryArg.isInvitationPending,
        },
      }),
    }),
    importMembers: build.mutation({
      query: (queryArg) => ({
        url: `/members/import`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    updateMember: build.mutation({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    getMember: build.query({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    deleteMember: build.mutation({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    resendInvitation: build.mutation({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/invitation`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listCompanies: build.query({
      query: (queryArg) => ({
        url: `/companies`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          q: queryArg.q,
        },
      }),
    }),
    createCompany: build.mutation({
      query: (queryArg) => ({
        url: `/companies`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getCompany: build.query({
      query: (queryArg) => ({
        url: `/companies/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateCompany: build.mutation({
      query: (queryArg) => ({
        url: `/companies/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    deleteCompany: build.mutation({
      query: (queryArg) => ({
        url: `/companies/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    getProfile: build.query({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    listNotices: build.query({
      query: (queryArg) => ({
        url: `/notices`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createNotice: build.mutation({
      query: (queryArg) => ({
        url: `/notices`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    markAllNoticesRead: build.mutation({
      query: () => ({ url: `/notices/read`, method: 'POST' }),
    }),
    getNotice: build.query({
      query: (queryArg) => ({
        url: `/notices/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateNotice: build.mutation({
      query: (queryArg) => ({
        url: `/notices/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    withdrawNotice: build.mutation({
      query: (queryArg) => ({
        url: `/notices/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    markNoticeRead: build.mutation({
      query: (queryArg) => ({
        url: `/notices/${encodeURIComponent(String(queryArg.id))}/read`,
        method: 'POST',
      }),
    }),
    registerPushToken: build.mutation({
      query: (queryArg) => ({
        url: `/me/push-token`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getOffice: build.query({
      query: () => ({ url: `/office` }),
    }),
    updateOffice: build.mutation({
      query: (queryArg) => ({
        url: `/office`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    listAffectedReservations: build.query({
      query: () => ({ url: `/office/affected-reservations` }),
    }),
    listItems: build.query({
      query: (queryArg) => ({
        url: `/items`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          includeInactive: queryArg.includeInactive,
        },
      }),
    }),
    createItem: build.mutation({
      query: (queryArg) => ({
        url: `/items`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getItem: build.query({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateItem: build.mutation({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    deleteItem: build.mutation({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listPackages: build.query({
      query: (queryArg) => ({
        url: `/packages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
        },
      }),
    }),
    createPackage: build.mutation({
      query: (queryArg) => ({
        url: `/packages`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listOfficePackages: build.query({
      query: (queryArg) => ({
        url: `/packages/all`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          filter: queryArg.filter,
          q: queryArg.q,
        },
      }),
    }),
    listPackageUsages: build.query({
      query: (queryArg) => ({
        url: `/packages/usages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
          packageId: queryArg.packageId,
        },
      }),
    }),
    getPackage: build.query({
      query: (queryArg) => ({
        url: `/packages/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updatePackage: build.mutation({
      query: (queryArg) => ({
        url: `/packages/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    deletePackage: build.mutation({
      query: (queryArg) => ({
        url: `/packages/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    exportOwnData: build.query({
      query: () => ({ url: `/me/export` }),
    }),
    requestDeletion: build.mutation({
      query: () => ({ url: `/me/delete-request`, method: 'POST' }),
    }),
    withdrawDeletionRequest: build.mutation({
      query: () => ({ url: `/me/delete-request`, method: 'DELETE' }),
    }),
    listDeletionRequests: build.query({
      query: (queryArg) => ({
        url: `/deletion-requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getDeletionStatus: build.query({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/deletion`,
      }),
    }),
    getOverview: build.query({
      query: () => ({ url: `/reports/overview` }),
    }),
    getReport: build.query({
      query: (queryArg) => ({
        url: `/reports`,
        params: {
          month: queryArg.month,
        },
      }),
    }),
    listAuditEntries: build.query({
      query: (queryArg) => ({
        url: `/audit-log`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
        },
      }),
    }),
    listRoomBlocks: build.query({
      query: (queryArg) => ({
        url: `/room-blocks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createRoomBlock: build.mutation({
      query: (queryArg) => ({
        url: `/room-blocks`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteRoomBlock: build.mutation({
      query: (queryArg) => ({
        url: `/room-blocks/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    previewSeries: build.query({
      query: (queryArg) => ({
        url: `/reservation-series/preview`,
        params: {
          roomId: queryArg.roomId,
          start: queryArg.start,
          end: queryArg.end,
          memberId: queryArg.memberId,
          weekCount: queryArg.weekCount,
        },
      }),
    }),
    createSeries: build.mutation({
      query: (queryArg) => ({
        url: `/reservation-series`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    previewSeriesCancellation: build.query({
      query: (queryArg) => ({
        url: `/reservations/${encodeURIComponent(String(queryArg.id))}/following`,
      }),
    }),
    cancelFollowingReservations: build.mutation({
      query: (queryArg) => ({
        url: `/reservations/${encodeURIComponent(String(queryArg.id))}/following`,
        method: 'DELETE',
        params: {
          expectedLateCount: queryArg.expectedLateCount,
        },
      }),
    }),
    listWaitlistEntries: build.query({
      query: (queryArg) => ({
        url: `/waitlist`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          memberId: queryArg.memberId,
        },
      }),
    }),
    createWaitlistEntry: build.mutation({
      query: (queryArg) => ({
        url: `/waitlist`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteWaitlistEntry: build.mutation({
      query: (queryArg) => ({
        url: `/waitlist/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listRooms: build.query({
      query: (queryArg) => ({
        url: `/rooms`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          includeArchived: queryArg.includeArchived,
        },
      }),
    }),
    createRoom: build.mutation({
      query: (queryArg) => ({
        url: `/rooms`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getRoom: build.query({
      query: (queryArg) => ({
        url: `/rooms/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateRoom: build.mutation({
      query: (queryArg) => ({
        url: `/rooms/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    deleteRoom: build.mutation({
      query: (queryArg) => ({
        url: `/rooms/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listRoomReservations: build.query({
      query: (queryArg) => ({
        url: `/rooms/${encodeURIComponent(String(queryArg.id))}/reservations`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
