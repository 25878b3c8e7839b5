import SearchHeader from './SearchHeader';
import AppText from '../../components/basic/AppText';
import Screen from '../../components/layout/Screen';
import SearchResults from '../../components/search/SearchResults';
import { fontScaleLimits } from '../../constants/theme';
import { useProject, useRecordSearch } from '../../hooks/useProjects';
import { useSearchFilters } from '../../hooks/useSearch';
import { getProjectOrigin } from '../../utils/search';

/** Opens from Project Detail, so the project is always cached. */
export default function ProjectSearchScreen({ route }) {
  const { project } = useProject(route.params.projectId);
  const [filters, changeFilters] = useSearchFilters(project);
  const origin = getProjectOrigin(project);
  useRecordSearch(project);

  return (
    <Screen>
      <SearchHeader
        exit="back"
        origin={origin}
        projectId={project.id}
        filters={filters}
        onChangeFilters={changeFilters}
      >
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={fontScaleLimits.title}>
          For{' '}
          <AppText variant="strongCaption" maxFontSizeMultiplier={fontScaleLimits.title}>
            {project.label}
          </AppText>{' '}
          · from {origin.name}
        </AppText>
      </SearchHeader>
      <SearchResults origin={origin} project={project} filters={filters} onChangeFilters={changeFilters} />
    </Screen>
  );
}
