import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CitationSheet } from '.';
import { OpenCitationProvider } from './CitationContext';

/** Hosts every sheet, so that text inside any of them can open a citation too. */
export function CitationProvider({ children }: { children: ReactNode }): ReactElement {
  const [citedRef, setCitedRef] = useState<string | null>(null);
  return (
    <OpenCitationProvider value={setCitedRef}>
      <BottomSheetModalProvider>
        {children}
        {citedRef !== null && (
          <CitationSheet citedRef={citedRef} onClose={() => setCitedRef(null)} />
        )}
      </BottomSheetModalProvider>
    </OpenCitationProvider>
  );
}
