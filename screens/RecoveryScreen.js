import Button from '../components/basic/Button';
import Screen from '../components/layout/Screen';
import ScrollContent from '../components/layout/ScrollContent';
import EmptyState from '../components/states/EmptyState';

export default function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="bandage-outline"
          title="Something went wrong"
          message="Wardline hit an unexpected problem. Your saved and queued notes are kept."
        >
          <Button label="Reopen Wardline" icon="refresh" onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
