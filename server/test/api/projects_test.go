package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

func TestInvalidProjectPatchNamesFieldAndChangesNothing(t *testing.T) {
	scenario := newTransferScenario(t)
	before := scenario.getProject()

	for expectedField, patch := range map[string]JSON{
		"label":            {"label": " ab "},
		"status":           {"status": "done"},
		"originLng":        {"originLat": 1},
		"originHospitalId": {"originLat": 1, "originLng": 1, "originHospitalId": uuid.New()},
		"assigneeId":       {"label": "Renamed", "assigneeId": scenario.manager.ID},
	} {
		scenario.coordinator.Patch(scenario.projectPath, patch).RequireInvalidField(expectedField)
	}

	assert.Equal(t, before, scenario.getProject())
}

func TestProjectLabelLengthCountsTrimmedCodePoints(t *testing.T) {
	label := strings.Repeat("🚑", 60)

	project := harness.NewServer(t).CreateAdmin().CreateProject(JSON{"label": " " + label + " "})

	assert.Equal(t, label, project.Label)
}

func TestProjectReplayKeepsLaterEdit(t *testing.T) {
	scenario := newTransferScenario(t)
	edited := scenario.updateProject(JSON{"label": "Renamed"})

	assert.Equal(t, edited, scenario.coordinator.CreateProject(JSON{"id": scenario.project.ID}))
}

func TestProjectRoutesReturnNotFoundToAnotherTeam(t *testing.T) {
	scenario := newTransferScenario(t)
	user, path := scenario.manager, scenario.projectPath
	notePath, watchPath := formatNotePath(scenario.logOutcome("pending", nil)), path+"/watches/"+scenario.hospital.ID.String()

	for _, response := range []harness.Response{
		user.Get(path), user.Patch(path, JSON{"status": "closed"}), user.Post(path+"/searches", nil),
		user.Put(watchPath, nil), user.Delete(watchPath), user.Get(path + "/notes"),
		user.Post(path+"/notes", JSON{"text": "x"}), user.Patch(notePath, JSON{"text": "x"}), user.Delete(notePath),
	} {
		response.RequireError(http.StatusNotFound, model.CodeNotFound)
	}
}

func TestProjectListAppliesScopeAndPutsActiveFirst(t *testing.T) {
	scenario := newTransferScenario(t)
	teammate := scenario.coordinator.AddMember()
	scenario.manager.CreateProject(nil)
	active := teammate.CreateProject(nil)
	closed := scenario.updateProject(JSON{"status": "closed", "assigneeId": teammate.ID})

	for scope, expectedIDs := range map[string][]uuid.UUID{"all": {active.ID, closed.ID}, "mine": {closed.ID}, "unassigned": {active.ID}} {
		var projectIDs []uuid.UUID
		for _, project := range harness.Decode[httpapi.ProjectList](scenario.coordinator.Get("/projects?scope=" + scope)).Items {
			projectIDs = append(projectIDs, project.ID)
		}
		assert.Equal(t, expectedIDs, projectIDs, scope)
	}
}

func TestRecordedSearchMovesOnlyOpenProject(t *testing.T) {
	scenario := newTransferScenario(t)

	for status, expectedStatus := range map[string]model.ProjectStatus{"open": "searching", "requested": "requested"} {
		scenario.updateProject(JSON{"status": status})
		project := harness.Decode[httpapi.Project](scenario.coordinator.Post(scenario.projectPath+"/searches", nil))
		assert.Equal(t, expectedStatus, project.Status)
	}
}

func TestClosingByAnyMemberRemovesWatches(t *testing.T) {
	scenario := newTransferScenario(t)

	scenario.coordinator.AddMember().Patch(scenario.projectPath, JSON{"status": "closed"}).RequireSuccess()

	assert.Zero(t, scenario.getProject().WatchCount)
}

func TestClosedProjectRefusesEdit(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.updateProject(JSON{"status": "closed"})

	scenario.coordinator.Patch(scenario.projectPath, JSON{"status": "open"}).RequireError(http.StatusConflict, model.CodeProjectClosed)
}

func TestClosedProjectRefusesWatch(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.updateProject(JSON{"status": "closed"})

	scenario.coordinator.Put(scenario.projectPath+"/watches/"+scenario.hospital.ID.String(), nil).
		RequireError(http.StatusConflict, model.CodeProjectClosed)
}

func TestAssignmentIsPushedOnceToAssignee(t *testing.T) {
	scenario := newTransferScenario(t)
	assignee := scenario.coordinator.AddMember()
	scenario.enablePush(assignee, "mine")

	scenario.updateProject(JSON{"assigneeId": assignee.ID})
	scenario.updateProject(JSON{"urgency": "routine"})

	assert.Equal(t, []uuid.UUID{assignee.ID}, scenario.listPushRecipients())
}

func TestSelfAssignmentIsNotPushed(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.enablePush(scenario.coordinator, "all")

	scenario.updateProject(JSON{"assigneeId": scenario.coordinator.ID})

	assert.Empty(t, scenario.listPushRecipients())
}

func TestAssignmentDuringAssigneesRemovalIsRefusedWithoutDeadlock(t *testing.T) {
	server := harness.NewServer(t)
	admin := server.CreateAdmin()
	owner := admin.AddMember()
	path := "/projects/" + owner.CreateProject(nil).ID.String()
	// A removal writes the member's row first and their projects last.
	removal := server.DB.WithContext(t.Context()).Begin()
	require.NoError(t, removal.Exec("UPDATE users SET team_id = NULL, joined_team_at = NULL WHERE id = ?", owner.ID).Error)

	var response harness.Response
	var assignment errgroup.Group
	assignment.Go(func() (err error) {
		response, err = admin.TrySend(http.MethodPatch, path, JSON{"assigneeId": owner.ID})
		return err
	})
	harness.WaitUntil(t, "the assignment waits for a lock", func() bool {
		return server.CountRows("pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'") > 0
	})
	require.NoError(t, removal.Exec("UPDATE projects SET owner_id = ?", admin.ID).Error)
	require.NoError(t, removal.Commit().Error)

	require.NoError(t, assignment.Wait())
	response.RequireInvalidField("assigneeId")
}

func TestNullAssigneeClearsAssignment(t *testing.T) {
	scenario := newTransferScenario(t)
	require.NotNil(t, scenario.updateProject(JSON{"assigneeId": scenario.coordinator.ID}).AssigneeID)

	assert.Nil(t, scenario.updateProject(JSON{"assigneeId": nil}).AssigneeID)
}

func TestUnwatchedHospitalRaisesNoAlert(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.coordinator.Delete(scenario.projectPath + "/watches/" + scenario.hospital.ID.String()).RequireSuccess()

	scenario.publishOpenBeds(0)

	assert.Empty(t, scenario.listAlerts())
}

func TestWatchLimitRefusesOnlyNewExplicitWatch(t *testing.T) {
	scenario := newTransferScenario(t)
	for range 49 {
		scenario.coordinator.WatchHospital(scenario.project.ID, scenario.server.SeedHospital(fixture.Hospital{}).ID)
	}
	extraHospital := scenario.server.SeedHospital(fixture.Hospital{})

	scenario.coordinator.WatchHospital(scenario.project.ID, scenario.hospital.ID)
	scenario.logOutcome("pending", JSON{"hospitalId": extraHospital.ID})
	response := scenario.coordinator.Put(scenario.projectPath+"/watches/"+extraHospital.ID.String(), nil)

	response.RequireError(http.StatusConflict, model.CodeWatchLimitReached)
	assert.Len(t, *scenario.getProject().WatchedHospitals, 50)
}
