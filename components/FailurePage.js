// A full-screen failure with one action. It needs no router, store or safe-area provider.
import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { Button, EmptyState } from './kit';

export function FailurePage({ title, message, actionLabel, onAction }) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </View>
  );
}
