import type { ReactElement } from 'react';

import { Page } from '@/ui/components/Page';

export function HistoryScreen(): ReactElement {
  return <Page />;
}
