import type { TextParams } from './locale';

/** A refusal that the user can act on. Whoever shows it translates `textKey` with `params`. */
export class UserError extends Error {
  constructor(
    readonly textKey: string,
    readonly params: TextParams = {},
  ) {
    super(textKey);
    this.name = 'UserError';
  }
}
