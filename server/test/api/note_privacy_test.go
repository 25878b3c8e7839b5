package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

func TestNoteIsPrivateUntilShared(t *testing.T) {
	scenario := newTransferScenario(t)
	teammate := scenario.coordinator.AddMember()
	note := scenario.coordinator.CreateNote(scenario.project.ID, JSON{"text": "Family prefers Albany"})
	require.Empty(t, scenario.listNotes(teammate))

	sharedNote := scenario.updateNote(note, JSON{"visibility": "team"})

	assert.Equal(t, []httpapi.Note{sharedNote}, scenario.listNotes(teammate))
}

func TestPrivateNoteChangesNoResponseToTeammateOrAdmin(t *testing.T) {
	scenario := newTransferScenario(t)
	admin := scenario.coordinator
	author, teammate := admin.AddMember(), admin.AddMember()
	unwatchedHospital := scenario.server.SeedHospital(fixture.Hospital{})
	scenario.updateProject(JSON{"status": "accepted"})
	listResponses := func() (bodies []string) {
		for _, path := range []string{"/projects", scenario.projectPath, scenario.projectPath + "/notes", "/alerts", "/team"} {
			bodies = append(bodies, admin.Get(path).Body, teammate.Get(path).Body)
		}
		return bodies
	}
	before := listResponses()

	for _, outcome := range []string{"noAnswer", "pending", "declined", "accepted"} {
		author.CreateNote(scenario.project.ID, JSON{"text": "x", "hospitalId": unwatchedHospital.ID, "outcome": outcome})
	}

	assert.Equal(t, before, listResponses())
}

func TestPrivateNoteIsNotFoundForTeammateOrAdmin(t *testing.T) {
	scenario := newTransferScenario(t)
	admin := scenario.coordinator
	path := formatNotePath(admin.AddMember().CreateNote(scenario.project.ID, JSON{"text": "x"}))

	for _, user := range []harness.User{admin, admin.AddMember()} {
		user.Patch(path, JSON{"visibility": "team"}).RequireError(http.StatusNotFound, model.CodeNotFound)
		user.Delete(path).RequireError(http.StatusNotFound, model.CodeNotFound)
	}
}

func TestPrivateNoteWritesSendNoEventToTeammateOrAdmin(t *testing.T) {
	scenario := newTransferScenario(t)
	admin := scenario.coordinator
	author, teammate := admin.AddMember(), admin.AddMember()

	for _, reader := range []harness.User{admin, teammate} {
		socket := scenario.subscribeToHospital(reader)

		note := author.CreateNote(scenario.project.ID, JSON{"text": "x", "hospitalId": scenario.hospital.ID, "outcome": "declined"})
		author.Patch(formatNotePath(note), JSON{"declineReason": "noBed"}).RequireSuccess()
		author.Delete(formatNotePath(note)).RequireSuccess()

		assert.Empty(t, scenario.listEventTypes(socket))
	}
}

func TestPrivateAcceptanceRevealsOnlyStatusChange(t *testing.T) {
	scenario := newTransferScenario(t)
	teammate := scenario.coordinator.AddMember()
	socket := scenario.subscribeToHospital(teammate)

	scenario.logOutcome("accepted", JSON{"visibility": "private"})

	assert.Equal(t, []string{"projectUpdated"}, scenario.listEventTypes(socket))
	project := harness.Decode[httpapi.Project](teammate.Get(scenario.projectPath))
	assert.Equal(t, model.StatusAccepted, project.Status)
	assert.Nil(t, project.Acceptance)
}

func TestPrivateNotesAddOnlyProbabilityCountToDemand(t *testing.T) {
	scenario := newTransferScenario(t)
	expectedDemand := scenario.getDemand()
	expectedDemand.DeclinedCount = 1

	scenario.logOutcome("declined", JSON{"visibility": "private", "declineReason": "insurance"})
	scenario.logOutcome("pending", JSON{"visibility": "private"})

	assert.Equal(t, expectedDemand, scenario.getDemand())
}

func TestUnsharingRemovesReasonFromDemand(t *testing.T) {
	scenario := newTransferScenario(t)
	note := scenario.logOutcome("declined", JSON{"declineReason": "insurance"})

	scenario.updateNote(note, JSON{"visibility": "private"})

	assert.Empty(t, scenario.getDemand().DeclineReasons)
}
