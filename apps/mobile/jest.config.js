const project = (platform) => {
  const { transformIgnorePatterns, setupFiles } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: [...setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    // The font files need the preset's asset transformer too.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(pretendard|'),
    ),
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
