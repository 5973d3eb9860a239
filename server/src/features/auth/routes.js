import { z } from '@hono/zod-openapi';
import { nameSchema, successSchema } from '../../http/schemas.js';
import { accountSchema, sessionSchema, signInSchema } from './schemas.js';
import { deleteAccount, getAccount, signInWithGoogle } from './service.js';
import { deleteSession } from './sessions.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/google',
    operationId: 'signInWithGoogle',
    summary: 'Exchanges a Google ID token for a session token',
    access: 'public',
    body: signInSchema,
    response: sessionSchema,
    handle: (context, { body }) => signInWithGoogle(context, body.idToken),
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revokes the session token',
    access: 'user',
    response: successSchema,
    handle: deleteSession,
  },
  {
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: 'Returns the signed-in user, member and company',
    access: 'user',
    response: accountSchema,
    handle: getAccount,
  },
  {
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Deletes the sign-in identity; the company keeps time and pay records',
    access: 'user',
    query: z.object({
      companyName: nameSchema.optional().describe("Confirms that a sole owner's company is deleted too"),
    }),
    response: successSchema,
    handle: (context, { query }) => deleteAccount(context, query.companyName),
  },
];
