module.exports = {
  name: 'Bapsnap',
  slug: 'bapsnap',
  version: require('../package.json').version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
  experiments: { reactCompiler: true },
  extra: { apiPort: process.env.API_PORT ?? '8787', mapboxToken: process.env.MAPBOX_TOKEN ?? '' },
};
