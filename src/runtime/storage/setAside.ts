export interface Files {
  exists: (name: string) => boolean;
  rename: (from: string, to: string) => void;
  delete: (name: string) => void;
}

/** The database goes last: SQLite deletes a log that it finds without its database. */
const SUFFIXES = ['-wal', '-shm', '-journal', ''];

const asideName = (name: string, number: number): string => `${name}.damaged-${number}`;
const suffixesOf = (name: string, files: Files): string[] =>
  SUFFIXES.filter((suffix) => files.exists(name + suffix));

function countSetAside(name: string, files: Files): number {
  let count = 0;
  while (suffixesOf(asideName(name, count + 1), files).length > 0) count++;
  return count;
}

/** Gives a database and its logs the first free name, which it returns. */
export function setFilesAside(name: string, files: Files): string {
  const keptName = asideName(name, countSetAside(name, files) + 1);
  for (const suffix of suffixesOf(name, files)) files.rename(name + suffix, keptName + suffix);
  return keptName;
}

/** The last goes first, so that an attempt that is cut short leaves no gap in the numbers. */
export function deleteFilesSetAside(name: string, files: Files): void {
  for (let number = countSetAside(name, files); number > 0; number--) {
    const keptName = asideName(name, number);
    for (const suffix of suffixesOf(keptName, files)) files.delete(keptName + suffix);
  }
}
