import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { Fill } from './layout';

const CountSheets = createContext<(update: (count: number) => number) => void>(() => {});

/** Draws sheets over its children, and hides what they cover from screen readers. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheets, countSheets] = useState(0);
  return (
    <CountSheets value={countSheets}>
      <PortalProvider>
        <Fill aria-hidden={sheets > 0} collapsable={false}>
          {children}
        </Fill>
      </PortalProvider>
    </CountSheets>
  );
}

export function useCoverApp() {
  const countSheets = use(CountSheets);
  useEffect(() => {
    countSheets((count) => count + 1);
    return () => countSheets((count) => count - 1);
  }, [countSheets]);
}
