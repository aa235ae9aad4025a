// Generated from server/openapi.json by `npm run generate`. Do not edit.
export const inputLimits = {
  Credentials: {
    email: { maxLength: 254, minLength: 1 },
    password: { maxLength: 256, minLength: 1 },
  },
  PackageCreate: {
    totalMinutes: { maximum: 600000, minimum: 1 },
    priceCents: { maximum: 100000000, minimum: 0 },
  },
  PackageUpdate: {
    totalMinutes: { maximum: 600000, minimum: 1 },
    priceCents: { maximum: 100000000, minimum: 0 },
  },
  PasswordResetConfirmation: {
    token: { maxLength: 1000, minLength: 1 },
    password: { maxLength: 256, minLength: 8 },
  },
  PasswordResetRequest: { email: { maxLength: 254, minLength: 1 } },
  ProfileUpdate: { name: { maxLength: 120, minLength: 1 }, phone: { maxLength: 30, minLength: 0 } },
  ReservationCreate: {
    title: { maxLength: 120, minLength: 0 },
    expectedPriceCents: { maximum: 100000000, minimum: 0 },
  },
  ReservationUpdate: {
    title: { maxLength: 120, minLength: 0 },
    expectedPriceCents: { maximum: 100000000, minimum: 0 },
  },
  RoomCreate: {
    name: { maxLength: 120, minLength: 1 },
    capacity: { maximum: 1000, minimum: 1 },
    equipment: { maxItems: 20 },
    hourlyPrice: { maximum: 100000000, minimum: 0 },
  },
  TokenRefresh: { refreshToken: { maxLength: 1000, minLength: 1 } },
};
