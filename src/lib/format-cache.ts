/**
 * Memoizes an Intl formatter by locale; `undefined` is the device's locale. Constructing a
 * formatter is a slow native call on Hermes, and lists format values in every row.
 */
export function cacheByLocale<Formatter>(
  createFormatter: (locale: string | undefined) => Formatter,
): (locale: string | undefined) => Formatter {
  const formatters = new Map<string | undefined, Formatter>();
  return (locale) => {
    const formatter = formatters.get(locale) ?? createFormatter(locale);
    formatters.set(locale, formatter);
    return formatter;
  };
}
