// First launch: create a workspace, try the demo or import a file.
import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { router } from 'expo-router';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import logo from '../assets/logo.png';
import { Button, Card, Icon, Row, Text } from '../components/kit';
import { CONTENT_COLUMN, GAP, SHORT_WINDOW_HEIGHT } from '../constants/layout';
import { t } from '../locales';
import { selectDemoWorkspace } from '../store/selectors';
import { updateSettings } from '../store/settings';
import CreateWorkspaceDialog from './CreateWorkspaceDialog';

function ChoiceCard({ icon, label, description, onPress }) {
  const chevron = <Icon name="chevron-forward" size={20} color="faint" />;
  return (
    <Card aria-label={label} accessibilityHint={description} onPress={onPress}>
      <Row icon={icon} label={label} description={description} trailing={chevron} />
    </Card>
  );
}

export default function WorkspaceSetupScreen() {
  const dispatch = useDispatch();
  const hasDemo = useSelector(selectDemoWorkspace) !== null;
  const { height } = useWindowDimensions();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          {height >= SHORT_WINDOW_HEIGHT && <Image source={logo} style={styles.logo} aria-hidden />}
          <Text role="heading" variant="pageTitle">
            {t('common.appName')}
          </Text>
          <Text color="supporting" style={styles.tagline}>
            {t('setup.tagline')}
          </Text>
        </View>
        <ChoiceCard
          icon="add"
          label={t('setup.create')}
          description={t('setup.createHint')}
          onPress={() => setIsCreating(true)}
        />
        {hasDemo && (
          <ChoiceCard
            icon="play"
            label={t('setup.demo')}
            description={t('setup.demoHint')}
            onPress={() => dispatch(updateSettings({ isDemoMode: true }))}
          />
        )}
        <Button variant="plain" label={t('setup.import')} onPress={() => router.push('/import')} />
      </ScrollView>
      {isCreating && <CreateWorkspaceDialog onClose={() => setIsCreating(false)} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...CONTENT_COLUMN, maxWidth: 480, flexGrow: 1, justifyContent: 'center', gap: GAP },
  introduction: { alignItems: 'center', gap: GAP, marginBottom: 20 },
  logo: { width: 88, height: 88 },
  tagline: { maxWidth: 320, textAlign: 'center' },
});
