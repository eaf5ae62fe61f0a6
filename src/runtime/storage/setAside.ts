interface Files {
  exists: (name: string) => boolean;
  rename: (from: string, to: string) => void;
}

/** The database goes last: SQLite deletes a log that it finds without its database. */
const SUFFIXES = ['-wal', '-shm', '-journal', ''];

/** Gives a database and its logs the first free name, which it returns. */
export function setFilesAside(name: string, files: Files): string {
  const isTaken = (base: string): boolean => SUFFIXES.some((suffix) => files.exists(base + suffix));
  let number = 1;
  while (isTaken(`${name}.damaged-${number}`)) number++;

  const keptName = `${name}.damaged-${number}`;
  for (const suffix of SUFFIXES) {
    if (files.exists(name + suffix)) files.rename(name + suffix, keptName + suffix);
  }
  return keptName;
}
