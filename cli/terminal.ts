export const ExitStatus = { failed: 1, misused: 2 } as const;

/** Text from a file stays on its line, and cannot steer the terminal. */
export const printable = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

export function warn(message: string): void {
  console.error(printable(message));
}

/** Says what went wrong and sets the exit status. The command carries on. */
export function complain(message: string, status: number = ExitStatus.failed): void {
  warn(message);
  process.exitCode = status;
}
