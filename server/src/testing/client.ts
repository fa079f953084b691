import { TestSocket } from './socket';

export interface TestReply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for anything else. */
  body: ReturnType<typeof JSON.parse>;
}

/** Calls a running server over HTTP, as one person or as nobody. */
export class TestClient {
  constructor(
    readonly serverUrl: string,
    readonly token = '',
    readonly id = '',
  ) {}

  async call(method: string, path: string, body?: unknown): Promise<TestReply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = headers.get('content-type')?.includes('json') && bytes.length > 0;
    return { status, headers, body: json ? JSON.parse(bytes.toString()) : bytes };
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body?: unknown) => this.call('POST', path, body);
  put = (path: string, body?: unknown) => this.call('PUT', path, body);
  patch = (path: string, body?: unknown) => this.call('PATCH', path, body);
  delete = (path: string) => this.call('DELETE', path);

  upload(
    method: string,
    path: string,
    bytes: Uint8Array,
    type = 'application/octet-stream',
  ): Promise<TestReply> {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(bytes)], { type }), 'upload');
    return this.call(method, path, form);
  }

  connect(cursor?: number): Promise<TestSocket> {
    return TestSocket.signedIn(this.serverUrl, this.token, cursor);
  }
}
