import { projectPath } from './paths';
import { serveFolder } from '../dev/staticServer';

void serveFolder(projectPath('dist', 'web'), Number(process.env.PORT ?? 8080)).then(({ url }) =>
  console.log(`Average Speed Tracker is running at ${url}`),
);
