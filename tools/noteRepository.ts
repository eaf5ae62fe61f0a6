// Run by `npm run build:eas`, before the source is uploaded.
import { noteRepository } from '../plugins/repository';

noteRepository(process.cwd());
