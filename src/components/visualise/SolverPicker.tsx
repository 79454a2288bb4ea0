import { memo } from 'react';

import type { Solver } from '@maze';
import { SOLVER_LABELS } from '@text/labels';

import { createOptions, SegmentedControl } from '../common/SegmentedControl';

const OPTIONS = createOptions(SOLVER_LABELS);

export const SolverPicker = memo(function SolverPicker(props: {
  value: Solver;
  onChange(solver: Solver): void;
}) {
  return <SegmentedControl label="Solver" options={OPTIONS} {...props} />;
});
