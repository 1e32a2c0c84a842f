// The connection badge, with the last update time and the counts of points in alarm and in trouble.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from '../../contexts/PoiSessionContext';
import { t } from '../../locales';
import { Badge, Text } from '../kit';

const BADGES = {
  connecting: { tone: 'supporting', icon: 'sync' },
  live: { tone: 'success', icon: 'radio-button-on' },
  stale: { tone: 'warning', icon: 'time' },
  offline: { tone: 'warning', icon: 'cloud-offline' },
};

const LINE_PROPS = {
  variant: 'caption',
  color: 'supporting',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
};

const useStatusField = (field) => useSnapshot((snapshot) => snapshot.status[field]);

function ConnectionBadge() {
  const badge = useStatusField('badge');
  const liveCount = useStatusField('liveCount');
  const { tone, icon } = BADGES[badge];
  // Between a failed read and the stale timer the badge still says Live, but is no longer green.
  const isUnconfirmed = badge === 'live' && liveCount === 0;
  return (
    <Badge
      isLarge
      testID="connection-badge"
      aria-live="polite"
      label={t(`status.badges.${badge}`)}
      icon={icon}
      tone={isUnconfirmed ? 'supporting' : tone}
    />
  );
}

function UpdateTime() {
  const time = useStatusField('updateTimeText');
  return (
    <Text {...LINE_PROPS} style={styles.time}>
      {time ? t('status.updated', { time }) : t('status.neverUpdated')}
    </Text>
  );
}

function Counts() {
  const alarmCount = useStatusField('alarmCount');
  const troubleCount = useStatusField('troubleCount');
  const isEveryPointLive = useSnapshot(({ status }) => status.liveCount === status.pointCount);
  if (alarmCount + troubleCount === 0) {
    return (
      <Text {...LINE_PROPS}>{t(isEveryPointLive ? 'status.allNormal' : 'status.reading')}</Text>
    );
  }
  return (
    <Text {...LINE_PROPS}>
      {alarmCount > 0 && (
        <Text variant="badge" color="danger">
          {t('status.alarmCount', { count: alarmCount })}
        </Text>
      )}
      {alarmCount > 0 && troubleCount > 0 && ' · '}
      {troubleCount > 0 && (
        <Text variant="badge" color="warning">
          {t('status.troubleCount', { count: troubleCount })}
        </Text>
      )}
    </Text>
  );
}

export const StatusSummary = memo(function StatusSummary({ style }) {
  return (
    <View style={[styles.summary, style]}>
      <ConnectionBadge />
      <View style={styles.texts}>
        <UpdateTime />
        <Counts />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
