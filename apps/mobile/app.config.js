const BLUE = '#2563EB';

module.exports = {
  name: '일손',
  slug: 'ilson',
  scheme: 'ilson',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.ilson', infoPlist: { CFBundleDevelopmentRegion: 'ko' } },
  android: {
    package: 'app.ilson',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BLUE },
  },
  web: { lang: 'ko', favicon: './assets/icon.png', themeColor: BLUE },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BLUE }],
  ],
};
