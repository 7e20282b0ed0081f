import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Divider } from '../atoms/Divider';
import { Panel } from '../atoms/Panel';

/** A panel of rows with a divider between each pair. */
export function ListPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Panel style={{ gap: 0, paddingVertical: 2 }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Panel>
  );
}
