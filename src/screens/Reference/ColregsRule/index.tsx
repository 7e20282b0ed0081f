import type { ReactElement } from 'react';
import { getCitedRule, listColregsRules } from '../../../content/colregs';
import type { RootScreenProps } from '../../../navigation/routes';
import { NeighbourButtons } from './components/NeighbourButtons';
import { RulePage } from './components/RulePage';

export function ColregsRuleScreen({
  route,
  navigation,
}: RootScreenProps<'ColregsRule'>): ReactElement {
  const { citedRef } = route.params;
  const rules = listColregsRules();
  const rule = getCitedRule(citedRef);
  if (!rule) throw new Error(`citedRef "${citedRef}" is no COLREGs paragraph`);

  const index = rules.indexOf(rule);
  return (
    <RulePage
      key={citedRef}
      rule={rule}
      citedRef={citedRef}
      footer={
        <NeighbourButtons
          previousRule={rules[index - 1]}
          nextRule={rules[index + 1]}
          onSelect={({ ref }) => navigation.setParams({ citedRef: ref })}
        />
      }
    />
  );
}
