import { useNavigation } from '@react-navigation/native';

import AcceptanceCard from './AcceptanceCard';
import CallList from './CallList';
import NoteCard from './NoteCard';
import ProjectHeader from './ProjectHeader';
import Banner from '../../components/basic/Banner';
import Button from '../../components/basic/Button';
import ButtonRow from '../../components/basic/ButtonRow';
import BottomBar from '../../components/layout/BottomBar';
import CardList from '../../components/layout/CardList';
import ListRow from '../../components/layout/ListRow';
import RowCard from '../../components/layout/RowCard';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import SectionTitle from '../../components/layout/SectionTitle';
import QueryContent from '../../components/states/QueryContent';
import SkeletonCards from '../../components/states/SkeletonCards';
import { useNotes, useStartNote } from '../../hooks/useNotes';
import { useProject } from '../../hooks/useProjects';
import { usePrefetchProjectSearch } from '../../hooks/useSearch';
import { isRefusalError, isUnreachableError } from '../../utils/errors';

function NotesStatus({ query, noteCount }) {
  // With cached notes, the screen's offline banner already covers a lost connection.
  if (query.error && !(query.data && isUnreachableError(query.error))) {
    return (
      <Banner
        tone="warning"
        icon="warning"
        message="Notes couldn’t be loaded, so some may be missing."
        actionLabel="Retry"
        onAction={query.refetch}
      />
    );
  }
  if (query.isPending) return <SkeletonCards cardCount={1} />;
  if (noteCount > 0) return null;
  return (
    <RowCard>
      <ListRow
        icon="create-outline"
        title="No notes yet"
        description="Notes start private. Share one to keep your team up to date."
      />
    </RowCard>
  );
}

function ProjectContent({ project, onRefreshProject }) {
  const navigation = useNavigation();
  const projectId = project.id;
  const { query: notesQuery, notes } = useNotes(projectId);
  const startNote = useStartNote();
  const isActive = project.status !== 'closed';
  const openHospital = (hospitalId) => navigation.navigate('HospitalDetail', { hospitalId, projectId });
  usePrefetchProjectSearch(project);

  return (
    <>
      <CardList
        items={notes}
        query={notesQuery}
        onRefresh={() => Promise.all([onRefreshProject(), notesQuery.refetch()])}
        renderCard={(note, index) => <NoteCard note={note} isLast={index === notes.length - 1} />}
        header={
          <>
            {project.acceptance && <AcceptanceCard project={project} onOpenHospital={openHospital} />}
            {isActive && <SectionTitle title="Watched hospitals" />}
            {isActive && <CallList project={project} onOpenHospital={openHospital} />}
            <SectionTitle title="Notes" />
            <NotesStatus query={notesQuery} noteCount={notes.length} />
          </>
        }
      />
      <BottomBar>
        <ButtonRow>
          <Button
            label="Add note"
            icon="create-outline"
            variant="secondary"
            onPress={() => startNote({ projectId, mode: 'new' })}
          />
          {isActive && (
            <Button
              label="Find hospitals"
              icon="search"
              onPress={() => navigation.navigate('ProjectSearch', { projectId })}
            />
          )}
        </ButtonRow>
      </BottomBar>
    </>
  );
}

export default function ProjectDetailScreen({ route }) {
  const { query, project } = useProject(route.params.projectId);
  return (
    <Screen>
      {project && !isRefusalError(query.error) ? (
        <ProjectHeader project={project} />
      ) : (
        <ScreenHeader exit="back" title="Project" />
      )}
      <QueryContent query={query}>
        {() => <ProjectContent project={project} onRefreshProject={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
