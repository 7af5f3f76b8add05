import type { FastifyInstance, FastifyRequest } from 'fastify';
import { BadRequestError, ForbiddenError, NotFoundError } from '../common/errors.ts';
import { buildingQuerySchema } from '../common/schemas.ts';
import { getBuildingRole, type BuildingRole, type Member } from '../modules/members/access.ts';

/** `public`: anyone. `user`: anyone signed in. Roles: members of the `buildingId` in the query. */
export type AccessRule = 'public' | 'user' | readonly BuildingRole[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }

  interface FastifyRequest {
    /** Set on every route whose access rule lists roles. */
    member: Member;
  }
}

function authorizeMember(request: FastifyRequest, allowedRoles: readonly BuildingRole[]): Member {
  const buildingId = buildingQuerySchema.safeParse(request.query).data?.buildingId;
  if (!buildingId) {
    throw new BadRequestError('validation_failed', 'querystring/buildingId must be a UUID');
  }

  const memberships = request.user.memberships.filter(
    membership => membership.buildingId === buildingId,
  );
  if (memberships.length === 0) {
    throw new NotFoundError('Building', buildingId);
  }

  const role = getBuildingRole(memberships.map(membership => membership.role));
  if (!allowedRoles.includes(role)) {
    throw new ForbiddenError(`Route requires role ${allowedRoles.join(' or ')}, user has ${role}`);
  }
  return { userId: request.user.id, buildingId, role, memberships };
}

export function registerAuthorization(app: FastifyInstance): void {
  app.decorateRequest('member');

  app.addHook('onRequest', (request, _reply, done) => {
    const { access } = request.routeOptions.config;
    if (typeof access === 'object') {
      request.member = authorizeMember(request, access);
    }
    done();
  });
}
