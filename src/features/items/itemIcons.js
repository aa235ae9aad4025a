/** The glyph and tone of each `ItemIcon`, in the order in which the catalogue groups its items. */
export const ITEM_ICONS = {
  coffee: { icon: 'coffee-outline', tone: 'orange' },
  tea: { icon: 'tea-outline', tone: 'orange' },
  soft_drink: { icon: 'bottle-soda-classic-outline', tone: 'green' },
  juice: { icon: 'fruit-citrus', tone: 'green' },
  water: { icon: 'cup-water', tone: 'blue' },
  pastry: { icon: 'food-croissant', tone: 'pink' },
  cookie: { icon: 'cookie-outline', tone: 'pink' },
  sweet: { icon: 'cupcake', tone: 'pink' },
  sandwich: { icon: 'hamburger', tone: 'orange' },
  fruit: { icon: 'food-apple-outline', tone: 'green' },
  stationery: { icon: 'pencil-outline', tone: 'purple' },
  other: { icon: 'shopping-outline', tone: 'blue' },
};
