import type { ReactElement } from 'react';

import { Page } from '@/ui/components/Page';

export function PracticeScreen(): ReactElement {
  return <Page />;
}
