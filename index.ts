// First, because it defines the background location task.
import '@/app/runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/app/Root';

registerRootComponent(Root);
