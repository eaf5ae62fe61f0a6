import { runZones } from './program';

void runZones(process.argv.slice(2), {
  log: console.log,
  error: console.error,
  // npm runs scripts in the project's root, and keeps the folder that it was called from here.
  folder: process.env.INIT_CWD ?? process.cwd(),
  today: new Date(),
}).then((status) => {
  process.exitCode = status;
});
