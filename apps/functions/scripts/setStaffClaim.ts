import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

const [action, projectId, email] = process.argv.slice(2);
if ((action !== 'grant' && action !== 'revoke') || !projectId || !email) {
  console.error('Usage: npm run staff -- <grant|revoke> <project id> <email>');
  process.exit(1);
}

try {
  const auth = getAuth(initializeApp({ projectId }));
  const { uid, customClaims } = await auth.getUserByEmail(email);
  const staff = action === 'grant';
  await auth.setCustomUserClaims(uid, { ...customClaims, staff });
  console.log(
    `Set staff=${staff} for uid=${uid}. It applies at the next sign-in, or within an hour.`,
  );
} catch (error) {
  console.error(`Cannot set the staff claim: email=${email} cause=${String(error)}`);
  process.exit(1);
}
