import { isValidEmail, normalizeEmail } from './email-address';

it('normalizes case and surrounding spaces', () => {
  expect(normalizeEmail(' Alex@Example.COM ')).toBe('alex@example.com');
});

it.each(['alex@example.com', ' Alex+photos@mail.example.co.uk ', 'zoë@müller.de'])(
  'accepts %p',
  (email) => {
    expect(isValidEmail(email)).toBe(true);
  },
);

it.each(['', 'alex', 'alex@example', 'alex@example..com', 'al ex@example.com', 'a@b@example.com'])(
  'rejects %p',
  (email) => {
    expect(isValidEmail(email)).toBe(false);
  },
);
