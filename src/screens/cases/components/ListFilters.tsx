import type { CaseFilter } from '../../../../domain/schemas/caseFilter';
import { Chip, ChipRow } from '../../../components/ui';
import { useIsAdmin } from '../../../hooks/contexts';
import { useText } from '../../../text';
import { TechnicianFilter } from './TechnicianFilter';

// The overview leads to lists that have no standing chip. Theirs shows while it applies.
const CHIPS = [
  { name: 'today', view: 'today', status: undefined, standsFor: 'everyone' },
  { name: 'overdue', view: 'overdue', status: undefined, standsFor: 'everyone' },
  { name: 'toReview', view: undefined, status: 'submitted', standsFor: 'admin' },
  { name: 'dueSoon', view: 'due_soon', status: undefined, standsFor: 'nobody' },
  { name: 'unassigned', view: undefined, status: 'draft', standsFor: 'nobody' },
] as const;

interface Props extends Omit<CaseFilter, 'q'> {
  onChange: (change: CaseFilter) => void;
}

export function ListFilters({ onChange, ...filter }: Props) {
  const { t } = useText();
  const isAdmin = useIsAdmin();
  return (
    <ChipRow>
      {CHIPS.map(({ name, view, status, standsFor }) => {
        const isOn = filter.view === view && filter.status === status;
        const isShown = isOn || standsFor === 'everyone' || (standsFor === 'admin' && isAdmin);
        return isShown ? (
          <Chip
            key={name}
            label={t(`cases.views.${name}`)}
            selected={isOn}
            onPress={() =>
              onChange(isOn ? { view: undefined, status: undefined } : { view, status })
            }
          />
        ) : null;
      })}
      {isAdmin ? (
        <TechnicianFilter
          value={filter.assigneeId}
          onChange={assigneeId => onChange({ assigneeId })}
        />
      ) : null}
    </ChipRow>
  );
}
