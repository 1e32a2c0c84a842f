// Says which link broke and what to try. It sits under the tiles, so that they keep their place.
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/layout';
import { useSession, useSnapshot } from '../../contexts/PoiSessionContext';
import { t } from '../../locales';
import { describeReadError } from '../../utils/readProblems';
import { Banner } from '../kit';

/** Connections that fail in the same way, as all do when their gateway stops, share one line. */
function groupByDescription(problems) {
  const groups = new Map();
  for (const problem of problems) {
    const description = describeReadError(problem);
    groups.set(description, [...(groups.get(description) ?? []), problem]);
  }
  return [...groups];
}

/** `onEnterKey(connection)` is given only to a configurator. */
export function ProblemList({ onEnterKey }) {
  const session = useSession();
  const problems = useSnapshot((snapshot) => snapshot.problems);
  const isRetrying = useSnapshot(session.hasPendingRead);
  if (problems.length === 0) return null;

  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {groupByDescription(problems).map(([description, group]) => {
        const { code, connection } = group[0];
        const names = group.map((problem) => problem.connection?.name).join(', ');
        return (
          <Banner
            key={description}
            message={
              connection
                ? t('readProblems.withConnection', { connection: names, problem: description })
                : description
            }
            actionLabel={t(isRetrying ? 'poiDetail.retrying' : 'common.retry')}
            onAction={session.readAllNow}
            secondActionLabel={t('poiDetail.enterKey')}
            onSecondAction={code === 'AUTH' && onEnterKey && (() => onEnterKey(connection))}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  content: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
