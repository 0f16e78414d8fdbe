/**
 * An expected failure of a callable. `code` is an ErrorCode and `account` is the current quota.
 * The message is logged and sent to the app, so it must not contain scanned content.
 */
export class ServerError extends Error {
  constructor(code, message, { cause, account } = {}) {
    super(message, { cause });
    this.name = 'ServerError';
    this.code = code;
    this.account = account;
  }
}
