import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { invitationInputSchema } from '../../domain/member.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { accountSchema } from './accountSchemas.ts';
import { acceptInvitation } from './activationService.ts';
import { memberUpdateSchema, teamMemberSchema, teamSchema } from './memberSchemas.ts';
import {
  editMember,
  inviteMember,
  listTeam,
  removeMember,
  transferOwnership,
} from './memberService.ts';
import { requireRecentCode } from './sessionService.ts';

export const memberEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/members',
    operationId: 'listMembers',
    summary: 'List the invited and active members',
    access: 'owner',
    response: teamSchema,
    handle: (_input, request) => runMemberRead(request, listTeam),
  }),
  defineEndpoint({
    method: 'post',
    path: '/members',
    operationId: 'inviteMember',
    summary: 'Invite a phone number to the business, or renew its invitation',
    access: 'owner',
    body: invitationInputSchema,
    response: teamMemberSchema,
    status: 201,
    handle: ({ body }, request) =>
      runMemberTransaction(request, (context) => inviteMember(context, body)),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/members/:id',
    operationId: 'updateMember',
    summary: "Change a member's name, role, flags or routes",
    access: 'owner',
    params: idParamsSchema,
    body: memberUpdateSchema,
    response: teamMemberSchema,
    handle: ({ params, body }, request) =>
      runMemberTransaction(request, (context) => editMember(context, params.id, body)),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/members/:id',
    operationId: 'removeMember',
    summary: 'Remove a member or withdraw an invitation',
    access: 'owner',
    params: idParamsSchema,
    handle: ({ params }, request) =>
      runMemberTransaction(request, (context) => removeMember(context, params.id)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/members/:id/accept',
    operationId: 'acceptInvitation',
    summary: 'Join the business that invited the user',
    access: 'user',
    params: idParamsSchema,
    response: accountSchema,
    handle: ({ params }, request) => acceptInvitation(request, params.id),
  }),
  defineEndpoint({
    method: 'post',
    path: '/members/:id/make-owner',
    operationId: 'transferOwnership',
    summary: 'Hand the business to an active member, and become a manager. Needs a recent code',
    access: 'owner',
    params: idParamsSchema,
    handle({ params }, request) {
      requireRecentCode(request);
      return runMemberTransaction(request, (context) => transferOwnership(context, params.id));
    },
  }),
];
