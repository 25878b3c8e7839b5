import { useCallback, useState } from 'react';

import ProjectCard from './ProjectCard';
import Banner from '../../components/basic/Banner';
import Button from '../../components/basic/Button';
import ChipGroup from '../../components/forms/ChipGroup';
import CardList from '../../components/layout/CardList';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import { useUnsentNotes } from '../../hooks/useNotes';
import { useProjectList } from '../../hooks/useProjects';
import { useTeam } from '../../hooks/useTeam';
import { formatCount, joinDetails, toOptions } from '../../utils/text';

const SCOPES = {
  all: {
    label: 'All',
    emptyTitle: 'No transfers yet',
    emptyMessage: 'Start a project to find a bed, log calls and keep your team up to date.',
  },
  mine: {
    label: 'Mine',
    emptyTitle: 'None of these are yours',
    emptyMessage: 'Projects that you start or are assigned appear here.',
  },
  unassigned: {
    label: 'Unassigned',
    emptyTitle: 'Nothing is unassigned',
    emptyMessage: 'Projects that nobody has taken over appear here.',
  },
};

const isActive = (project) => project.status !== 'closed';

function describeActiveCount({ data, hasNextPage }) {
  if (!data?.items.length) return null;
  const mayHaveMore = hasNextPage && data.items.every(isActive);
  return `${data.items.filter(isActive).length}${mayHaveMore ? '+' : ''} active`;
}

function UnsentNotesBanner({ onOpen }) {
  const notes = useUnsentNotes();
  if (notes.length === 0) return null;
  const refusedCount = notes.filter((note) => note.syncState === 'refused').length;
  const appearance =
    refusedCount > 0
      ? { tone: 'danger', icon: 'alert-circle', message: `${formatCount(refusedCount, 'note')} couldn’t be sent` }
      : { tone: 'warning', icon: 'sync', message: `${formatCount(notes.length, 'note')} waiting to sync` };
  return <Banner isFullWidth {...appearance} actionLabel="Review" onAction={onOpen} />;
}

export default function ProjectsScreen({ navigation }) {
  const [scope, setScope] = useState('all');
  const query = useProjectList(scope);
  const teamName = useTeam().data?.name;
  const hasNoProjects = scope === 'all' && query.data?.items.length === 0;
  const openProject = useCallback((projectId) => navigation.navigate('ProjectDetail', { projectId }), [navigation]);
  const createButtonProps = { label: 'New project', icon: 'add', onPress: () => navigation.navigate('ProjectForm') };

  const renderProjects = ({ items }) =>
    items.length > 0 ? (
      <CardList
        key={scope}
        items={items}
        query={query}
        getSectionTitle={(project) => (isActive(project) ? null : 'Closed')}
        renderCard={(project) => <ProjectCard project={project} onOpen={openProject} />}
      />
    ) : (
      <ScrollContent onRefresh={query.refetch}>
        <EmptyState icon="folder-open-outline" title={SCOPES[scope].emptyTitle} message={SCOPES[scope].emptyMessage}>
          {hasNoProjects && <Button {...createButtonProps} />}
        </EmptyState>
      </ScrollContent>
    );

  return (
    <Screen>
      <ScreenHeader
        title="Projects"
        subtitle={joinDetails(describeActiveCount(query), teamName)}
        actions={!hasNoProjects && <Button isCompact {...createButtonProps} />}
      >
        {!hasNoProjects && (
          <ChipGroup
            label="Show projects"
            isLabelHidden
            options={toOptions(SCOPES)}
            value={scope}
            onChange={setScope}
          />
        )}
      </ScreenHeader>
      <UnsentNotesBanner onOpen={() => navigation.navigate('UnsentNotes')} />
      <QueryContent query={query}>{renderProjects}</QueryContent>
    </Screen>
  );
}
