import { phone } from '../__tests__/support/phone';

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

export class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get contents() {
    return [...phone.files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.contents.length > 0;
  }

  create() {}

  delete() {
    if (!this.exists) throw new Error('No such file');
    this.contents.forEach((uri) => phone.files.delete(uri));
  }
}

export class File extends Directory {
  get extension() {
    return /\.\w+$/.exec(this.uri)?.[0] ?? '';
  }

  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }

  write(content) {
    phone.files.set(this.uri, content);
  }
}
