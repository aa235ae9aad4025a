// Generated from server/openapi.json by `npm run generate`. Do not edit.
export const inputLimits = {
  AlertCreate: { from: { maxLength: 120, minLength: 1 }, detail: { maxLength: 500, minLength: 0 } },
  BillingRunCreate: { expectedTotalCents: { maximum: 1000000000000000, minimum: 0 } },
  ChargeCreate: {
    label: { maxLength: 120, minLength: 1 },
    amountCents: { maximum: 100000000, minimum: -100000000 },
  },
  CompanyCreate: { name: { maxLength: 120, minLength: 1 }, taxId: { maxLength: 30, minLength: 0 } },
  CompanyUpdate: { name: { maxLength: 120, minLength: 1 }, taxId: { maxLength: 30, minLength: 0 } },
  Credentials: {
    email: { maxLength: 254, minLength: 1 },
    password: { maxLength: 256, minLength: 1 },
  },
  EditableLine: {
    label: { maxLength: 120, minLength: 1 },
    amountCents: { maximum: 100000000, minimum: -100000000 },
  },
  ExpectedOccurrence: { priceCents: { maximum: 100000000, minimum: 0 } },
  InvoiceCreate: {
    expectedTotalCents: { maximum: 1000000000000000, minimum: 0 },
    lines: { maxItems: 50 },
  },
  InvoiceUpdate: { lines: { maxItems: 50 } },
  ItemCreate: {
    name: { maxLength: 120, minLength: 1 },
    priceCents: { maximum: 100000000, minimum: 0 },
  },
  ItemUpdate: {
    name: { maxLength: 120, minLength: 1 },
    priceCents: { maximum: 100000000, minimum: 0 },
  },
  MailWithPhotoCreate: {
    from: { maxLength: 120, minLength: 1 },
    detail: { maxLength: 500, minLength: 0 },
  },
  ManualLine: {
    label: { maxLength: 120, minLength: 1 },
    amountCents: { maximum: 100000000, minimum: -100000000 },
  },
  MemberCreate: {
    name: { maxLength: 120, minLength: 1 },
    email: { maxLength: 254, minLength: 1 },
    phone: { maxLength: 30, minLength: 0 },
    taxId: { maxLength: 30, minLength: 0 },
  },
  MemberUpdate: {
    name: { maxLength: 120, minLength: 1 },
    email: { maxLength: 254, minLength: 1 },
    phone: { maxLength: 30, minLength: 0 },
    taxId: { maxLength: 30, minLength: 0 },
  },
  MessageCreate: {
    from: { maxLength: 120, minLength: 1 },
    phone: { maxLength: 30, minLength: 0 },
    body: { maxLength: 4000, minLength: 1 },
  },
  NoticeCreate: {
    title: { maxLength: 120, minLength: 1 },
    body: { maxLength: 4000, minLength: 1 },
  },
  NoticeUpdate: {
    title: { maxLength: 120, minLength: 1 },
    body: { maxLength: 4000, minLength: 1 },
  },
  OfficeUpdate: {
    name: { maxLength: 120, minLength: 1 },
    city: { maxLength: 120, minLength: 1 },
    timeZone: { maxLength: 120, minLength: 1 },
    openingHours: { maxItems: 7 },
    closedDates: { maxItems: 1000 },
    payPerUseHourlyPriceCents: { maximum: 100000000, minimum: 0 },
    monoPagePriceCents: { maximum: 100000000, minimum: 0 },
    colorPagePriceCents: { maximum: 100000000, minimum: 0 },
    pixKey: { maxLength: 77, minLength: 0 },
    receptionPhone: { maxLength: 30, minLength: 0 },
    helpUrl: { maxLength: 500, minLength: 0 },
    privacyUrl: { maxLength: 500, minLength: 0 },
  },
  OpeningHours: {
    weekday: { maximum: 6, minimum: 0 },
    opensAt: { maxLength: 8, minLength: 1 },
    closesAt: { maxLength: 8, minLength: 1 },
  },
  OrderCreate: {
    lines: { maxItems: 50 },
    note: { maxLength: 500, minLength: 0 },
    expectedTotalCents: { maximum: 100000000, minimum: 0 },
  },
  OrderLineCreate: { qty: { maximum: 20, minimum: 1 } },
  PackageCreate: {
    totalMinutes: { maximum: 600000, minimum: 1 },
    priceCents: { maximum: 100000000, minimum: 0 },
  },
  PackageUpdate: {
    totalMinutes: { maximum: 600000, minimum: 1 },
    priceCents: { maximum: 100000000, minimum: 0 },
  },
  PasswordChange: {
    currentPassword: { maxLength: 256, minLength: 1 },
    newPassword: { maxLength: 256, minLength: 8 },
  },
  PasswordResetConfirmation: {
    token: { maxLength: 1000, minLength: 1 },
    password: { maxLength: 256, minLength: 8 },
  },
  PasswordResetRequest: { email: { maxLength: 254, minLength: 1 } },
  PaymentCreate: { expectedTotalCents: { maximum: 1000000000000000, minimum: 0 } },
  PrintJobCreate: {
    fileName: { maxLength: 255, minLength: 1 },
    copies: { maximum: 50, minimum: 1 },
    note: { maxLength: 500, minLength: 0 },
    expectedPagePriceCents: { maximum: 100000000, minimum: 0 },
  },
  PrintJobUpdate: {
    pages: { maximum: 10000, minimum: 1 },
    reason: { maxLength: 500, minLength: 0 },
  },
  ProfileUpdate: { name: { maxLength: 120, minLength: 1 }, phone: { maxLength: 30, minLength: 0 } },
  PushTokenCreate: { token: { maxLength: 1000, minLength: 1 } },
  ReservationCreate: {
    title: { maxLength: 120, minLength: 0 },
    expectedPriceCents: { maximum: 100000000, minimum: 0 },
  },
  ReservationUpdate: {
    title: { maxLength: 120, minLength: 0 },
    expectedPriceCents: { maximum: 100000000, minimum: 0 },
  },
  RoomBlockCreate: { reason: { maxLength: 120, minLength: 0 } },
  RoomCreate: {
    name: { maxLength: 120, minLength: 1 },
    capacity: { maximum: 1000, minimum: 1 },
    equipment: { maxItems: 20 },
    hourlyPrice: { maximum: 100000000, minimum: 0 },
  },
  RoomUpdate: {
    name: { maxLength: 120, minLength: 1 },
    capacity: { maximum: 1000, minimum: 1 },
    equipment: { maxItems: 20 },
    hourlyPrice: { maximum: 100000000, minimum: 0 },
  },
  SeriesCreate: {
    weekCount: { maximum: 26, minimum: 2 },
    title: { maxLength: 120, minLength: 0 },
    expectedOccurrences: { maxItems: 26 },
  },
  SlipUpload: { slipBarcode: { maxLength: 120, minLength: 1 } },
  TokenRefresh: { refreshToken: { maxLength: 1000, minLength: 1 } },
  VisitorCreate: { name: { maxLength: 120, minLength: 1 }, note: { maxLength: 500, minLength: 0 } },
  VisitorUpdate: { name: { maxLength: 120, minLength: 1 }, note: { maxLength: 500, minLength: 0 } },
};
