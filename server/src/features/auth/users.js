import { eq } from 'drizzle-orm';
import { users } from './tables.js';

const userColumns = { id: users.id, name: users.name, email: users.email };

export async function upsertUser({ db }, { googleSub, name, email }) {
  const [user] = await db
    .insert(users)
    .values({ googleSub, name, email })
    .onConflictDoUpdate({ target: users.googleSub, set: { name, email } })
    .returning(userColumns);
  return user;
}

export async function getUser({ db, userId }) {
  const [user] = await db.select(userColumns).from(users).where(eq(users.id, userId));
  return user;
}

/** Deletes the user, and sets `userId` to null on their sessions and members. */
export async function deleteUser({ db, userId }) {
  await db.delete(users).where(eq(users.id, userId));
}
