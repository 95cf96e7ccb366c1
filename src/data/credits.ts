/** The credits on the About screen. Keep them synchronized with docs/third-party-notices.md. */
export const CREDITS = [
  {
    title: 'Animal and sign icons',
    notice:
      'Icons made by Caro Asercion, Delapouite, Lorc and Skoll, from game-icons.net, recolored. CC BY 3.0 (creativecommons.org/licenses/by/3.0).',
  },
  { title: 'Material Design Icons', notice: 'By Pictogrammers. Apache License 2.0.' },
  { title: 'Barlow typefaces', notice: '© 2017 The Barlow Project Authors. SIL Open Font License 1.1.' },
  { title: 'Land, rivers, roads and borders', notice: 'Made with Natural Earth. Public domain.' },
  {
    title: 'Lakes and shorelines',
    notice: '© OpenStreetMap contributors. Open Database License (openstreetmap.org/copyright).',
  },
  { title: 'Towns', notice: 'From GeoNames, geonames.org. CC BY 4.0 (creativecommons.org/licenses/by/4.0).' },
  { title: 'Relief and counties', notice: 'From the data of Matplotlib Basemap. MIT License.' },
  {
    title: 'Time zones',
    notice: 'From Timezone Boundary Builder, © OpenStreetMap contributors. Open Database License.',
  },
  { title: 'MapLibre GL JS', notice: '© MapLibre contributors and Mapbox. BSD 3-Clause License.' },
  {
    title: 'Open-source software',
    notice:
      'React Native, Expo, React Navigation, React Native Paper, Redux Toolkit, Kysely, Zod, Victory, Papa Parse and other libraries under the MIT, ISC, BSD and Apache licenses. SQLite is in the public domain.',
  },
] as const;
