// Finds what an action was applied to, from the conventions that all endpoints follow.
import type { Endpoint } from '@reencuentro/contracts/endpoint';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';

interface ResourceDefinition {
  /** Completes a Spanish label. */
  noun: string;
  /** The value of a request's `targetType` that names the resource. */
  targetType?: string;
  /** The column that holds the member whom a row belongs to. */
  userColumn?: string;
  /** SQL for a row's title. It is copied to the log, so it must never be a member's name or words. */
  title?: string;
}

/** By path segment, which is also the table's name. */
export const resources: Partial<Record<string, ResourceDefinition>> = {
  users: { noun: 'un perfil', targetType: 'user', userColumn: 'id' },
  posts: { noun: 'una publicación', targetType: 'post', userColumn: 'author_id' },
  comments: { noun: 'un comentario', targetType: 'comment', userColumn: 'author_id' },
  opportunities: { noun: 'una oportunidad', targetType: 'opportunity', userColumn: 'author_id' },
  photos: {
    noun: 'una foto',
    targetType: 'photo',
    title: '(select title from albums where id = album_id)',
  },
  albums: { noun: 'un álbum', title: 'title' },
  events: { noun: 'un evento', title: 'title' },
  tournaments: { noun: 'un torneo', title: 'name' },
  teams: { noun: 'un equipo', title: 'name' },
  matches: {
    noun: 'un partido',
    title: `(select name from teams where id = home_team_id) || ' – '
      || (select name from teams where id = away_team_id)`,
  },
  'record-imports': { noun: 'una importación', title: 'file_name' },
};

export interface TargetReference {
  resource: string | undefined;
  id: string | undefined;
}

export interface Target {
  userId?: string | null;
  title?: string | null;
}

/** The body's `targetType` and `targetId`, or else the path's first resource and its `id`. */
export function getTargetReference(
  { path, body }: Endpoint,
  request: FastifyRequest,
): TargetReference {
  // Without a schema the body is unvalidated, and could name a target that the action never touched.
  const { targetType, targetId } = (body ? request.body : {}) as Partial<Record<string, string>>;
  if (targetType) {
    return {
      resource: Object.keys(resources).find((name) => resources[name]?.targetType === targetType),
      id: targetId,
    };
  }
  return {
    resource: path.split('/').find((segment) => segment in resources),
    id: (request.params as { id?: string }).id,
  };
}

export async function findTarget(
  database: Database,
  { resource = '', id }: TargetReference,
): Promise<Target> {
  const definition = resources[resource];
  if (!definition || !id) return {};
  const { userColumn = 'null', title = 'null' } = definition;
  const { rows } = await sql<Target>`
    select ${sql.raw(userColumn)} as user_id, ${sql.raw(title)} as title
    from ${sql.table(resource.replace('-', '_'))} where id = ${id}`.execute(database);
  return rows[0] ?? {};
}
