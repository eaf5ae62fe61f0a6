import { getSystemErrorMap, types } from 'node:util';

type SystemError = Error & { errno: number };

/** The operating system refused something, as opposed to a fault in the program. */
export const isSystemError = (error: unknown): error is SystemError =>
  types.isNativeError(error) && 'errno' in error;

/** "no such file or directory", without the code and the call that Node puts around it. */
export const describeSystemError = ({ errno, message }: SystemError): string =>
  getSystemErrorMap().get(errno)?.[1] ?? message;
