import { seedAccount } from '../../accounts/seed-account';
import { createSession, createUniqueEmail } from '../../accounts/sign-in';
import { TestAccount } from '../../accounts/test-account';
import type { Phone } from '../../phone/launch-phone';
import { ActionButton } from '../ActionButton';
import { Section } from '../Section';
import { server } from '../server';
import { replacePhone } from '../workbench-store';

const SEEDED_EMAIL = 'alex@example.com';

export function AccountSection({ phone }: { phone: Phone }) {
  return (
    <Section
      title="Sign in"
      note={`${SEEDED_EMAIL} is seeded with files. A new account starts on an erased phone.`}
    >
      <ActionButton label="Seeded account" onClick={() => signInToSeededAccount(phone)} />
      <ActionButton label="New account" onClick={() => signInToNewAccount(phone)} />
    </Section>
  );
}

async function signInToSeededAccount(phone: Phone): Promise<void> {
  const account = new TestAccount(server.apiUrl, await createSession(server, SEEDED_EMAIL));
  if ((await account.listFiles()).length === 0) await seedAccount(account, location.origin);
  await phone.signIn(account.session);
}

async function signInToNewAccount(phone: Phone): Promise<void> {
  const session = await createSession(server, createUniqueEmail());
  const erasedPhone = await replacePhone(phone.adapters.device.platform);
  await erasedPhone.signIn(session);
}
