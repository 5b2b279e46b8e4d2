/** App paths that shared links and notifications open. Installed apps depend on them. */
export const linkPaths = {
  wall: '/',
  post: '/posts/:id',
  member: '/members/:id',
  connectionRequests: '/connections/requests',
  credential: '/credential',
  event: '/events/:id',
  album: '/albums/:id',
  opportunities: '/opportunities',
  opportunity: '/opportunities/:id',
  tournament: '/tournaments/:id',
  approvals: '/admin/approvals',
  reports: '/admin/reports',
} as const;

/** Paths that the server renders itself; app links and the service worker leave them alone. */
export const serverPaths = {
  api: '/api',
  verify: '/verify',
  terms: '/terms',
  privacy: '/privacy',
  support: '/support',
  deleteAccount: '/delete-account',
  wellKnown: '/.well-known',
} as const;

/** Replaces each `:name` in `pattern` with `params[name]`. */
export function buildPath(pattern: string, params: Record<string, unknown> = {}): string {
  return pattern.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
