import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { membershipSchema } from '../auth/schemas.js';
import { acceptInvite, inviteMember, renewInvite } from './invites.js';
import { acceptInviteSchema, inviteMemberSchema, memberSchema, updateMemberSchema } from './schemas.js';
import { listMembers, transferOwnership, updateMember } from './service.js';

export const memberRoutes = [
  {
    method: 'get',
    path: '/members',
    operationId: 'listMembers',
    summary: 'Lists members by name',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(memberSchema),
    handle: (context, { query }) => listMembers(context, query),
  },
  {
    method: 'post',
    path: '/members',
    operationId: 'inviteMember',
    summary: 'Adds an employee with an invite code; 402 at the seat limit',
    access: 'admin',
    body: inviteMemberSchema,
    status: 201,
    response: memberSchema,
    mutate: (context, { body }) => inviteMember(context, body),
  },
  {
    method: 'patch',
    path: '/members/{id}',
    operationId: 'updateMember',
    summary: 'Changes the given fields; deactivation also revokes an open invite',
    access: 'admin',
    params: idParamsSchema,
    body: updateMemberSchema,
    response: memberSchema,
    mutate: (context, { params, body }) => updateMember(context, params.id, body),
  },
  {
    method: 'post',
    path: '/members/{id}/renew-invite',
    operationId: 'renewInvite',
    summary: 'Replaces the invite code of a member who has not joined',
    access: 'admin',
    params: idParamsSchema,
    response: memberSchema,
    mutate: (context, { params }) => renewInvite(context, params.id),
  },
  {
    method: 'post',
    path: '/members/{id}/transfer-ownership',
    operationId: 'transferOwnership',
    summary: 'Makes this member the owner, and the caller an admin',
    access: 'owner',
    params: idParamsSchema,
    response: memberSchema,
    mutate: (context, { params }) => transferOwnership(context, params.id),
  },
  {
    method: 'post',
    path: '/invites/accept',
    operationId: 'acceptInvite',
    summary: 'Joins the company that issued the invite code',
    access: 'user',
    body: acceptInviteSchema,
    response: membershipSchema,
    handle: (context, { body }) => acceptInvite(context, body.inviteCode),
  },
];
