export const CATEGORY_ICONS = {
  rooms: { icon: 'account-group-outline', tone: 'blue' },
  hours: { icon: 'clock-outline', tone: 'green' },
  items: { icon: 'coffee-outline', tone: 'orange' },
  prints: { icon: 'printer-outline', tone: 'purple' },
  other: { icon: 'file-document-outline', tone: 'neutral' },
};
