// Node implements parts of Intl that Hermes lacks. Removing them makes such a call fail in Jest
// instead of on a phone.

for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct(NumberFormat, [locales, options]: [string?, Intl.NumberFormatOptions?]) {
    if (options?.signDisplay || options?.notation === 'compact') {
      throw new TypeError(
        `Hermes on iOS supports neither signDisplay nor compact notation, got ${JSON.stringify(options)}`,
      );
    }
    return new NumberFormat(locales, options);
  },
});
