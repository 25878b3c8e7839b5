package api_test

import (
	"net/http"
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

func TestWithdrawnAcceptanceReturnsProjectToSearching(t *testing.T) {
	for name, withdrawAcceptance := range map[string]func(transferScenario, httpapi.Note){
		"hospital declines": func(s transferScenario, _ httpapi.Note) { s.logOutcome("declined", nil) },
		"note is edited":    func(s transferScenario, note httpapi.Note) { s.updateNote(note, JSON{"outcome": nil}) },
		"note is deleted":   transferScenario.deleteNote,
	} {
		t.Run(name, func(t *testing.T) {
			scenario := newTransferScenario(t)
			note := scenario.logOutcome("accepted", JSON{"acceptingClinicianName": "Dr. Rao"})

			withdrawAcceptance(scenario, note)

			assert.Equal(t, model.StatusSearching, scenario.getProject().Status)
		})
	}
}

func TestAcceptanceStandsWhenAnotherHospitalWithdraws(t *testing.T) {
	scenario := newTransferScenario(t)
	otherHospital := scenario.server.SeedHospital(fixture.Hospital{})
	scenario.logOutcome("accepted", JSON{"hospitalId": otherHospital.ID})
	scenario.logOutcome("accepted", nil)

	scenario.logOutcome("declined", nil)

	project := scenario.getProject()
	assert.Equal(t, model.StatusAccepted, project.Status)
	assert.Equal(t, otherHospital.ID, project.Acceptance.HospitalID)
}

func TestAcceptanceStandsWhenEarlierDeclineSyncsLate(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.logOutcome("accepted", nil)

	scenario.logOutcome("declined", JSON{"createdAt": scenario.server.Clock.Now().Add(-time.Hour)})

	assert.Equal(t, model.StatusAccepted, scenario.getProject().Status)
}

func TestEditingNoteReplacesItsOutcome(t *testing.T) {
	scenario := newTransferScenario(t)
	note := scenario.logOutcome("accepted", nil)

	scenario.updateNote(note, JSON{"outcome": "declined"})

	assert.Equal(t, 33, scenario.getHospital().Probability.Percent)
}

func TestDeletingNoteRemovesItsOutcome(t *testing.T) {
	scenario := newTransferScenario(t)
	note := scenario.logOutcome("accepted", nil)

	scenario.deleteNote(note)

	assert.Zero(t, scenario.getHospital().Probability.AcceptedCount)
}

func TestRemovingSharedOutcomeAnnouncesItsHospital(t *testing.T) {
	scenario := newTransferScenario(t)
	note := scenario.logOutcome("declined", nil)
	socket := scenario.subscribeToHospital(scenario.coordinator)

	scenario.deleteNote(note)

	assert.Contains(t, scenario.listEventTypes(socket), "hospitalUpdated")
}

func TestConcurrentOutcomeEditsDoNotDeadlock(t *testing.T) {
	scenario := newTransferScenario(t)
	author := scenario.coordinator
	hospitalIDs := []uuid.UUID{scenario.hospital.ID, scenario.server.SeedHospital(fixture.Hospital{}).ID}
	notes := make([]httpapi.Note, 10)
	for index := range notes {
		notes[index] = author.CreateNote(author.CreateProject(nil).ID, JSON{"text": "x", "hospitalId": hospitalIDs[index%2], "outcome": "declined"})
	}

	countByStatus := scenario.countStatuses(len(notes), func(index int) (harness.Response, error) {
		return author.TrySend(http.MethodPatch, formatNotePath(notes[index]), JSON{"hospitalId": hospitalIDs[(index+1)%2]})
	})

	assert.Equal(t, map[int]int{http.StatusOK: len(notes)}, countByStatus)
}

func (s transferScenario) exhaustDailyOutcomeLimit() {
	for dayCount := range 10 {
		s.logOutcome("declined", JSON{"createdAt": s.server.Clock.Now().AddDate(0, 0, -dayCount)})
	}
}

func TestEleventhOutcomeReceivedInOneDayIsSavedButNotCounted(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.exhaustDailyOutcomeLimit()

	scenario.logOutcome("declined", nil)

	assert.Len(t, scenario.listNotes(scenario.coordinator), 11)
	assert.Equal(t, 10, scenario.getHospital().Probability.DeclinedCount)
}

func TestOutcomeLimitAppliesPerTeamAndDay(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.exhaustDailyOutcomeLimit()
	otherProject := scenario.manager.CreateProject(nil)

	scenario.manager.CreateNote(otherProject.ID, JSON{"text": "x", "hospitalId": scenario.hospital.ID, "outcome": "accepted"})
	scenario.server.Clock.Advance(24 * time.Hour)
	scenario.logOutcome("accepted", nil)

	assert.Equal(t, 2, scenario.getHospital().Probability.AcceptedCount)
}

func TestOutcomeExpiresAfterNinetyDays(t *testing.T) {
	scenario := newTransferScenario(t)
	for _, ageDays := range []int{88, 89, 91} {
		scenario.logOutcome("declined", JSON{"createdAt": scenario.server.Clock.Now().AddDate(0, 0, -ageDays)})
	}
	require.Equal(t, 2, scenario.getHospital().Probability.DeclinedCount)

	scenario.server.Clock.Advance(24 * time.Hour)
	scenario.server.RunScheduledTasks()

	assert.Equal(t, 1, scenario.getHospital().Probability.DeclinedCount)
}
