import { i18n } from './i18n';

it('formats a count in the locale of the device', () => {
  const { NumberFormat } = Intl;
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation((locale = 'de-DE', options = {}) => new NumberFormat(locale, options));

  const text = i18n.t('selection.count', { count: 5_000 });

  expect(text).toBe('5.000 selected');
});
