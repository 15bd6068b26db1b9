// Workers inherit the zone, so that results do not depend on the machine's.
process.env.TZ = 'America/Puerto_Rico';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/lib', '<rootDir>/dev', '<rootDir>/scripts'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['<rootDir>/lib/testing/remove-intl-features.ts'],
    setupFilesAfterEnv: ['<rootDir>/lib/testing/jest-setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
