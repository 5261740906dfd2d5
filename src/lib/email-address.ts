const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const MAX_EMAIL_LENGTH = 254;

/** Phone keyboards capitalize the first letter and append a space to a suggestion. */
export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Catches typing mistakes before a request. The server makes the full check. */
export function isValidEmail(email: string): boolean {
  const normalizedEmail = normalizeEmail(email);
  return normalizedEmail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}
