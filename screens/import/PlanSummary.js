// The conflicts between a file and a workspace, and what Merge and Replace would each do.
import { Banner, Row, Section, Text } from '../../components/kit';
import { t } from '../../locales';
import { describeConflict, describeRemovals } from '../../utils/workspaceFile/planText';

const MAX_LISTED_POI_CONFLICTS = 20;

function ConflictList({ plan: { connections, pois } }) {
  const conflicts = [
    ...connections.conflicts,
    ...pois.conflicts.slice(0, MAX_LISTED_POI_CONFLICTS),
  ];
  const count = connections.conflicts.length + pois.conflicts.length;
  return (
    <Section title={t('import.conflicts')}>
      <Text variant="note" color="supporting">
        {t('import.conflictCount', { count })}
      </Text>
      {conflicts.map((conflict) => (
        <Row
          key={conflict.existing.id}
          label={conflict.existing.name}
          description={describeConflict(conflict)}
        />
      ))}
      {count > conflicts.length && (
        <Text variant="note" color="supporting">
          {t('import.andMore', { count: count - conflicts.length })}
        </Text>
      )}
    </Section>
  );
}

export default function PlanSummary({ plan }) {
  const { codeClash } = plan;
  const removals = describeRemovals(plan);
  return (
    <>
      {codeClash && (
        <Banner
          message={t('import.codeClash', { name: codeClash.name, code: codeClash.codeValue })}
        />
      )}
      <ConflictList plan={plan} />
      <Section title={t('import.choice')}>
        <Text variant="note" color="supporting">
          {t('import.additions', { count: plan.pois.added.length, name: plan.merged.name })}
        </Text>
        <Row
          icon="git-merge-outline"
          label={t('import.merge')}
          description={t('import.mergeHint')}
        />
        <Row
          icon="swap-horizontal"
          tone={removals ? 'danger' : 'primary'}
          label={t('import.replace')}
          description={
            removals ? t('import.replaceHint', { removals }) : t('import.replaceNothing')
          }
        />
      </Section>
    </>
  );
}
