import type { ReactElement } from 'react';

import { App } from '@/ui/App';

import { runtime } from './runtime';

export const Root = (): ReactElement => <App runtime={runtime} />;
