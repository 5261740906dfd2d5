import { createSignedInPhone, TEST_EMAIL } from './test-phone';
import { insertShare } from '../dev/in-memory-server/routes/shares';
import type { MemberRole } from '../src/services/sharing/share';

export const OTHER_EMAIL = 'sam@example.com';

/** A phone whose user owns the folder Trip, and shares it with a viewer. */
export async function createOwnerFixture() {
  const phone = await createSignedInPhone();
  const account = phone.server.state.ensureAccount(TEST_EMAIL);
  const folder = phone.server.addFolder(TEST_EMAIL, { name: 'Trip' });
  const share = insertShare(account, { itemId: folder.id, email: OTHER_EMAIL });
  return { phone, account, folder, share };
}

/** A phone whose user has `role` in another owner's folder Trip, which holds Plan.txt. */
export async function createMemberFixture(role: MemberRole) {
  const phone = await createSignedInPhone();
  const account = phone.server.state.ensureAccount(TEST_EMAIL);
  const folder = phone.server.addFolder(TEST_EMAIL, { name: 'Trip', role, canEditParent: false });
  const canEditParent = role === 'editor';
  const file = phone.server.addFile(TEST_EMAIL, {
    name: 'Plan.txt',
    parentId: folder.id,
    role,
    canEditParent,
  });
  const share = insertShare(account, {
    itemId: folder.id,
    email: TEST_EMAIL,
    ownerEmail: OTHER_EMAIL,
    role,
  });
  return { phone, account, folder, file, share };
}
