package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

func TestInvalidNoteNamesFieldAndIsNotStored(t *testing.T) {
	scenario := newTransferScenario(t)

	for expectedField, body := range map[string]JSON{
		"text":                   {"text": strings.Repeat("x", 2001)},
		"hospitalId":             {"text": "x", "outcome": "pending"},
		"declineReason":          {"text": "x", "declineReason": "noBed"},
		"acceptingClinicianName": {"text": "x", "acceptingClinicianName": "Dr. Rao"},
	} {
		scenario.coordinator.Post(scenario.projectPath+"/notes", body).RequireInvalidField(expectedField)
	}

	assert.Empty(t, scenario.listNotes(scenario.coordinator))
}

func TestInvalidNotePatchNamesField(t *testing.T) {
	scenario := newTransferScenario(t)
	path := formatNotePath(scenario.logOutcome("declined", nil))

	for field, value := range (JSON{"text": " ", "hospitalId": nil, "outcome": "", "declineReason": "weather", "visibility": "public"}) {
		scenario.coordinator.Patch(path, JSON{field: value}).RequireInvalidField(field)
	}
}

func TestConcurrentNoteReplaysStoreOneNoteAndOutcome(t *testing.T) {
	scenario := newTransferScenario(t)
	body := JSON{"id": uuid.New(), "text": "Accepted", "hospitalId": scenario.hospital.ID, "outcome": "accepted"}

	countByStatus := scenario.countStatuses(5, func(int) (harness.Response, error) {
		return scenario.coordinator.TrySend(http.MethodPost, scenario.projectPath+"/notes", body)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, countByStatus)
	assert.Len(t, scenario.listNotes(scenario.coordinator), 1)
	assert.Equal(t, 1, scenario.getHospital().Probability.AcceptedCount)
}

func TestNoteReplayKeepsLaterEdit(t *testing.T) {
	scenario := newTransferScenario(t)
	note := scenario.updateNote(scenario.logOutcome("pending", nil), JSON{"text": "Edited"})

	assert.Equal(t, "Edited", scenario.logOutcome("pending", JSON{"id": note.ID}).Text)
}

func TestNoteIDOfAnotherAuthorConflicts(t *testing.T) {
	scenario := newTransferScenario(t)
	teammate := scenario.coordinator.AddMember()

	for _, visibility := range []string{"private", "team"} {
		note := scenario.logOutcome("pending", JSON{"visibility": visibility})
		teammate.Post(scenario.projectPath+"/notes", JSON{"id": note.ID, "text": "x"}).RequireError(http.StatusConflict, model.CodeIDConflict)
	}
}

func TestNotesSortByWritingTimeWithFutureTimeClamped(t *testing.T) {
	scenario := newTransferScenario(t)
	now := scenario.server.Clock.Now()

	future := scenario.logOutcome("noAnswer", JSON{"createdAt": now.Add(6 * time.Hour)})
	current := scenario.logOutcome("noAnswer", nil)
	past := scenario.logOutcome("noAnswer", JSON{"createdAt": now.Add(-time.Hour)})

	assert.Equal(t, []httpapi.Note{current, future, past}, scenario.listNotes(scenario.coordinator))
}

func TestNoteListOmitsOtherProjects(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.manager.CreateNote(scenario.manager.CreateProject(nil).ID, JSON{"text": "x", "visibility": "team"})
	scenario.coordinator.CreateNote(scenario.coordinator.CreateProject(nil).ID, JSON{"text": "x"})

	assert.Empty(t, scenario.listNotes(scenario.coordinator))
}

func TestOnlyContentChangeSetsEditedAt(t *testing.T) {
	scenario := newTransferScenario(t)
	note := scenario.logOutcome("pending", nil)

	assert.Nil(t, scenario.updateNote(note, JSON{"visibility": "private"}).EditedAt)
	assert.NotNil(t, scenario.updateNote(note, JSON{"text": "Edited"}).EditedAt)
}

func TestAdminCannotChangeMembersTeamNote(t *testing.T) {
	scenario := newTransferScenario(t)
	path := formatNotePath(scenario.coordinator.AddMember().CreateNote(scenario.project.ID, JSON{"text": "x", "visibility": "team"}))

	scenario.coordinator.Patch(path, JSON{"text": "y"}).RequireError(http.StatusForbidden, model.CodeForbidden)
	scenario.coordinator.Delete(path).RequireError(http.StatusForbidden, model.CodeForbidden)
}

func TestClosedProjectTakesNoteWithoutWatch(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.updateProject(JSON{"status": "closed"})

	scenario.logOutcome("accepted", nil)

	assert.Len(t, scenario.listNotes(scenario.coordinator), 1)
	assert.Zero(t, scenario.getProject().WatchCount)
}

func TestSharingPendingNoteWatchesItsHospital(t *testing.T) {
	scenario := newTransferScenario(t)
	note := scenario.logOutcome("pending", JSON{"visibility": "private", "hospitalId": scenario.server.SeedHospital(fixture.Hospital{}).ID})
	require.Equal(t, 1, scenario.getProject().WatchCount)

	scenario.updateNote(note, JSON{"visibility": "team"})

	assert.Equal(t, 2, scenario.getProject().WatchCount)
}
