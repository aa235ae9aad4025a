import { formatCents, formatShortDate, joinDetails, joinLines } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { ClosedDatesFields } from './ClosedDatesFields';
import { formatOpeningWeek, formatTimeZone } from './officeLabels';
import { OpeningHoursFields } from './OpeningHoursFields';
import {
  ContactFields,
  DetailsFields,
  PixFields,
  PRICE_FIELD_NAMES,
  PriceFields,
} from './settingsFields';

const SUMMARY_DATE_COUNT = 4;

function summarizeClosedDates({ closedDates }, today) {
  const dates = closedDates.filter((day) => day >= today).map((day) => formatShortDate(day, today));
  const omittedCount = dates.length - SUMMARY_DATE_COUNT;
  if (dates.length === 0) return i18n.t('office.closedDates.none');
  return joinDetails(...dates.slice(0, SUMMARY_DATE_COUNT), omittedCount > 0 && `+${omittedCount}`);
}

function summarizePrices(office) {
  return PRICE_FIELD_NAMES.map(
    (name) => `${i18n.t(`office.fields.${name}`)}: ${formatCents(office[name])}`,
  ).join('\n');
}

function summarizeContact({ receptionPhone, helpUrl, privacyUrl }) {
  return joinLines(receptionPhone, helpUrl, privacyUrl).replace(/^https?:\/\//gm, '');
}

/** Each section is one row of the settings screen, and one form of `fieldNames`. */
export const SETTINGS_SECTIONS = [
  {
    name: 'details',
    icon: 'office-building-outline',
    tone: 'blue',
    fieldNames: ['name', 'city', 'timeZone'],
    Fields: DetailsFields,
    buildSummary: ({ name, city, timeZone }) =>
      joinLines(joinDetails(name, city), formatTimeZone(timeZone)),
  },
  {
    name: 'hours',
    icon: 'clock-outline',
    tone: 'green',
    fieldNames: ['openingHours'],
    Fields: OpeningHoursFields,
    buildSummary: ({ openingHours }) => formatOpeningWeek(openingHours),
  },
  {
    name: 'closedDates',
    icon: 'calendar-remove-outline',
    tone: 'orange',
    fieldNames: ['closedDates'],
    Fields: ClosedDatesFields,
    buildSummary: summarizeClosedDates,
  },
  {
    name: 'prices',
    icon: 'tag-outline',
    tone: 'purple',
    fieldNames: PRICE_FIELD_NAMES,
    Fields: PriceFields,
    buildSummary: summarizePrices,
  },
  {
    name: 'pix',
    icon: 'qrcode',
    tone: 'pink',
    fieldNames: ['pixKey'],
    Fields: PixFields,
    buildSummary: ({ pixKey }) => pixKey,
  },
  {
    name: 'contact',
    icon: 'phone-outline',
    tone: 'neutral',
    fieldNames: ['receptionPhone', 'helpUrl', 'privacyUrl'],
    Fields: ContactFields,
    buildSummary: summarizeContact,
  },
];
