package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/harness"
)

const accountDeletionDelay = 7 * 24 * time.Hour

func completeAccountDeletion(server *harness.Server, user harness.User) {
	user.Post("/me/deletion", nil).RequireSuccess()
	server.WaitForOutbox()
	server.Clock.Advance(accountDeletionDelay)
	server.RunScheduledTasks()
	server.WaitForOutbox()
}

func TestDeletionRequestEndsEverySession(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()
	otherDevice := user.SignIn()

	user.Post("/me/deletion", nil).RequireSuccess()

	requireSessionEnded(user)
	requireSessionEnded(otherDevice)
}

func TestSignInWithinSevenDaysShowsPendingDeletion(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	user.Post("/me/deletion", nil).RequireSuccess()
	server.Clock.Advance(accountDeletionDelay - time.Hour)

	server.RunScheduledTasks()

	assert.NotNil(t, getOwnProfile(user.SignIn()).DeletionRequestedAt)
}

func TestCancelledDeletionKeepsAccount(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	user.Post("/me/deletion", nil).RequireSuccess()

	user.SignIn().Delete("/me/deletion").RequireSuccess()

	server.Clock.Advance(accountDeletionDelay)
	server.RunScheduledTasks()
	assert.Nil(t, getOwnProfile(user.SignIn()).DeletionRequestedAt)
}

func TestRepeatedRequestDoesNotPostponeDeletion(t *testing.T) {
	server := harness.NewServer(t)
	user := server.NewClient().RegisterUser("Dana")
	user.Post("/me/deletion", nil).RequireSuccess()
	server.Clock.Advance(accountDeletionDelay - time.Hour)

	user.SignIn().Post("/me/deletion", nil).RequireSuccess()

	server.Clock.Advance(time.Hour)
	server.RunScheduledTasks()
	assert.Zero(t, server.CountRows("users", "true"))
}

func TestNoTableHoldsDataOfDeletedUser(t *testing.T) {
	s := newHospitalTeamScenario(t)
	const marker = "personal-marker"
	user := s.manager
	user.Patch("/me", JSON{"displayName": marker}).RequireSuccess()
	user.Put("/me/push-token", JSON{"pushToken": marker}).RequireSuccess()
	user.Post("/auth/login", JSON{"email": user.Email, "password": harness.Password, "deviceName": marker}).RequireSuccess()
	project := user.CreateProject(nil)
	user.WatchHospital(project.ID, s.hospital.ID)
	user.CreateNote(project.ID, JSON{"text": marker, "hospitalId": s.hospital.ID, "outcome": "accepted", "acceptingClinicianName": marker})
	user.CreateNote(project.ID, JSON{"text": "Shared", "visibility": "team"})
	s.sendPublish(user.Client).RequireSuccess()
	s.createFeedClient()
	s.admin.Post("/team/invitations", JSON{"email": user.Email}).RequireSuccess()
	requestResetCode(s.server, user)
	require.Contains(t, dumpEveryTable(t, s.server)["notes"], marker)

	completeAccountDeletion(s.server, user)

	requireAbsentFromEveryTable(t, s.server, marker, user.Email)
}

func TestTeamNotesOfDeletedUserShowFormerMember(t *testing.T) {
	s := newHospitalTeamScenario(t)
	project := s.member.CreateProject(nil)
	s.member.CreateNote(project.ID, JSON{"text": "Shared", "visibility": "team"})

	completeAccountDeletion(s.server, s.member)

	notes := harness.Decode[httpapi.NoteList](s.admin.Get("/projects/" + project.ID.String() + "/notes")).Items
	require.Len(t, notes, 1)
	assert.Equal(t, "former member", notes[0].AuthorName)
	assert.Nil(t, notes[0].AuthorID)
}

func TestOutcomesOfDeletedUserStayUnlinked(t *testing.T) {
	s := newHospitalTeamScenario(t)
	user := s.server.CreateAdmin()
	user.CreateNote(user.CreateProject(nil).ID, JSON{"text": "Private", "hospitalId": s.hospital.ID, "outcome": "declined"})

	completeAccountDeletion(s.server, user)

	assert.Equal(t, 1, s.server.CountRows("contact_outcomes", "is_counted AND note_id IS NULL"))
}

func TestLongestStandingMemberSucceedsDeletedLastAdmin(t *testing.T) {
	s := newHospitalTeamScenario(t)
	project := s.admin.CreateProject(nil)

	completeAccountDeletion(s.server, s.admin)

	assert.Equal(t, model.RoleAdmin, getOwnProfile(s.manager).Role)
	assert.Equal(t, model.RoleCoordinator, getOwnProfile(s.member).Role)
	assert.Equal(t, &s.manager.ID, harness.Decode[httpapi.Project](s.member.Get("/projects/"+project.ID.String())).OwnerID)
}
