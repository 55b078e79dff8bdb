import type { Session, User } from '@roomtone/core';

export interface Answer<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, text for a page, or a Buffer for anything else. */
  body: Body;
}

async function readBody(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type') ?? 'text';
  if (type.includes('json')) return response.json();
  return type.startsWith('text') ? response.text() : Buffer.from(await response.arrayBuffer());
}

/** Calls the API over HTTP. `send` reports any answer; the verbs return the body and throw on a refusal. */
export class Client {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  async send<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    extraHeaders = {},
  ): Promise<Answer<Body>> {
    const asIs = body instanceof FormData || body instanceof URLSearchParams || typeof body === 'string';
    const response = await fetch(new URL(path, this.baseUrl), {
      method,
      body: asIs ? body : JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !asIs && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
    });
    return { status: response.status, headers: response.headers, body: (await readBody(response)) as Body };
  }

  readonly get = this.verb('GET');
  readonly post = this.verb('POST');
  readonly put = this.verb('PUT');
  readonly patch = this.verb('PATCH');
  readonly delete = this.verb('DELETE');

  private verb(method: string) {
    return async <Body = unknown>(path: string, body?: unknown): Promise<Body> => {
      const answer = await this.send<Body>(method, path, body);
      if (answer.status < 400) return answer.body;
      throw new Error(`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
    };
  }
}

/** A signed-in client. */
export class Person extends Client {
  readonly user: User;

  constructor(baseUrl: string, session: Session) {
    super(baseUrl, session.token);
    this.user = session.user;
  }
}
