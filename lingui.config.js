const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'es',
  locales: ['es'],
  catalogs: [
    {
      path: '<rootDir>/lib/i18n/locales/{locale}/messages',
      include: ['<rootDir>/app', '<rootDir>/lib'],
      exclude: ['**/*.test.*', '**/lib/testing/**', '**/lib/api/schema.ts'],
    },
  ],
  format: formatter({ origins: false }),
};
