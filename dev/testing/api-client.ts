export interface ApiResponse {
  status: number;
  headers: Headers;
  // Tests assert on the raw JSON, independently of the contracts' types.
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

/** Calls the API over HTTP, as the owner of `token` or anonymously. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** A JSON response is parsed; any other is returned as a Buffer. */
  async request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.serverUrl}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const hasJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** Returns the body of a successful response and throws on any other. */
  async call(...requestArguments: Parameters<ApiClient['request']>): Promise<ApiResponse['body']> {
    const { status, body } = await this.request(...requestArguments);
    if (status < 300) return body;
    const [method, path] = requestArguments;
    throw new Error(`${method} ${path} returned ${status}: ${JSON.stringify(body)}`);
  }

  /** Follows `nextCursor` to the end and returns every item. */
  async listAll(path: string): Promise<ApiResponse['body'][]> {
    const items = [];
    let cursor = '';
    do {
      const page = await this.call(
        'GET',
        `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }
}
