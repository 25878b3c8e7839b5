import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import Button from '../../components/basic/Button';
import ListRow from '../../components/layout/ListRow';
import Sheet from '../../components/overlays/Sheet';
import EmptyState from '../../components/states/EmptyState';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import { useProjectList } from '../../hooks/useProjects';
import { formatNeed } from '../../utils/hospitalStatus';

/** Closes with the chosen active project. */
export default function ProjectPickerSheet({ onClose }) {
  const navigation = useNavigation();
  const query = useProjectList('all');
  const activeProjects = query.data?.items.filter((project) => project.status !== 'closed');
  const mayHaveMore = query.hasNextPage && activeProjects.length === query.data.items.length;

  function createProject() {
    onClose();
    navigation.navigate('ProjectForm');
  }

  return (
    <Sheet title="For which project?" onDismiss={onClose}>
      {!activeProjects && <QueryPlaceholder query={query} cardCount={1} />}
      {activeProjects?.length === 0 && (
        <EmptyState
          icon="folder-open-outline"
          title="No active projects"
          message="Watches and call notes belong to a transfer project."
        >
          <Button label="New project" icon="add" onPress={createProject} />
        </EmptyState>
      )}
      <View>
        {activeProjects?.map((project) => (
          <ListRow
            key={project.id}
            icon="folder"
            title={project.label}
            description={formatNeed(project)}
            hasChevron
            onPress={() => onClose(project)}
          />
        ))}
      </View>
      {mayHaveMore && (
        <Button
          label="Show more"
          variant="secondary"
          isCompact
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
