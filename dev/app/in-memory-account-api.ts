import { accountEndpoints, EMAIL_CODE_LENGTH, type Session } from '@reencuentro/contracts/accounts';
import type { Endpoint, EndpointOutput, ParsedInput } from '@reencuentro/contracts/endpoint';
import { type ErrorBody, type ErrorCode, errorStatuses } from '@reencuentro/contracts/errors';
import { schoolEndpoints } from '@reencuentro/contracts/school';
import { type User, userSchema } from '@reencuentro/contracts/users';
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

interface Account {
  user: User;
  password: string;
  resetCode?: string;
}

class RefusalError extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

function refuseRequest(code: ErrorCode, fieldName?: string): never {
  throw new RefusalError({
    code,
    message: code,
    fields: fieldName ? { [fieldName]: code } : undefined,
  });
}

// Every optional field of an account starts as null, and every flag as false.
const BLANK_USER = Object.fromEntries(
  Object.entries(userSchema.shape).map(([name, schema]) => [
    name,
    schema.safeParse(null).success ? null : false,
  ]),
);

/** The account calls, answered from memory through an axios adapter, for the app's Jest tests. */
export class InMemoryAccountApi {
  readonly accounts = new Map<string, Account>();
  readonly sessions = new Map<string, Account>();
  private readonly routes: {
    endpoint: Endpoint;
    handler: (body: never, token: string) => unknown;
  }[] = [];
  private sessionCount = 0;

  constructor(logResetCode: (code: string) => void = console.log) {
    this.addRoute(schoolEndpoints.getSchool, () => ({
      name: 'Colegio Los Álamos',
      timeZone: 'America/Santiago',
      supportEmail: 'exalumnos@losalamos.example',
      publicUrl: 'https://losalamos.example',
    }));
    this.addRoute(accountEndpoints.register, ({ password, ...application }) => {
      if (this.accounts.has(application.email)) refuseRequest('email_taken', 'email');
      return this.createSession(
        this.addAccount({ ...application, studentId: application.studentId ?? null }, password),
      );
    });
    this.addRoute(accountEndpoints.login, ({ email, password }) => {
      const account = this.accounts.get(email);
      if (account?.password !== password) refuseRequest('invalid_credentials', 'password');
      return this.createSession(account);
    });
    this.addRoute(accountEndpoints.requestPasswordReset, ({ email }) => {
      const account = this.accounts.get(email);
      if (!account) return;
      account.resetCode = Math.random().toFixed(EMAIL_CODE_LENGTH).slice(-EMAIL_CODE_LENGTH);
      logResetCode(account.resetCode);
    });
    this.addRoute(accountEndpoints.confirmPasswordReset, ({ email, code, password }) => {
      const account = this.accounts.get(email);
      if (account?.resetCode !== code) refuseRequest('invalid_code', 'code');
      Object.assign(account, { password, resetCode: undefined });
    });
    this.addRoute(accountEndpoints.getMe, (_body, token) => this.getUser(this.sessions.get(token)));
  }

  addAccount(fields: Partial<User>, password: string): Account {
    const defaults = {
      id: `user-${this.accounts.size}`,
      status: 'pending',
      role: 'member',
      version: 1,
      createdAt: new Date().toISOString(),
    };
    const account = { user: userSchema.parse({ ...BLANK_USER, ...defaults, ...fields }), password };
    this.accounts.set(account.user.email, account);
    return account;
  }

  /** Adds or replaces the answer to an endpoint. Any other request gets a 404. */
  addRoute<E extends Endpoint>(
    endpoint: E,
    handler: (
      body: ParsedInput<E>[keyof ParsedInput<E> & 'body'],
      token: string,
    ) => EndpointOutput<E>,
  ): void {
    this.routes.unshift({ endpoint, handler });
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const response = { statusText: '', headers: { 'content-type': 'application/json' }, config };
    try {
      return { ...response, status: 200, data: this.handleRequest(config) };
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      const status = errorStatuses[error.body.code];
      throw new AxiosError(error.message, undefined, config, undefined, {
        ...response,
        status,
        data: error.body,
      });
    }
  };

  private handleRequest({
    method,
    url = '',
    data,
    headers,
  }: InternalAxiosRequestConfig<string>): unknown {
    const route = this.routes.find(
      ({ endpoint }) =>
        endpoint.method === method?.toUpperCase() &&
        new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`).test(url),
    );
    if (!route) refuseRequest('not_found');
    const body = route.endpoint.body?.parse(JSON.parse(data ?? '{}'));
    return route.handler(body as never, String(headers.Authorization).replace('Bearer ', ''));
  }

  private getUser(account: Account | undefined): User {
    if (!account) refuseRequest('unauthenticated');
    const { status } = account.user;
    if (status === 'suspended')
      throw new RefusalError({ code: 'account_not_approved', message: status, status });
    return { ...account.user };
  }

  private createSession(account: Account): Session {
    const token = `token-${++this.sessionCount}`;
    this.sessions.set(token, account);
    return { token, user: this.getUser(account) };
  }
}
