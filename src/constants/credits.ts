export const CREDITS = [
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Search results and coastlines · ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { title: 'Photon', subtitle: 'Place search, by komoot', url: 'https://photon.komoot.io' },
  {
    title: 'Natural Earth',
    subtitle: 'Rivers and borders · Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    title: 'GeoNames',
    subtitle: 'Cities and districts · CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    title: 'Unicode CLDR',
    subtitle: 'Country names · Unicode licence',
    url: 'https://cldr.unicode.org',
  },
  { title: 'Inter', subtitle: 'Typeface · SIL Open Font License', url: 'https://rsms.me/inter' },
  {
    title: 'Noto Sans',
    subtitle: 'Arabic, Hebrew and Thai on the map · SIL Open Font License',
    url: 'https://notofonts.github.io',
  },
  { title: 'Ionicons', subtitle: 'Icons · MIT licence', url: 'https://ionic.io/ionicons' },
] as const;
