package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/audit"
	"wardline/server/internal/httpapi"
	"wardline/server/test/harness"
)

func listAuditEvents(t *testing.T, server *harness.Server, action audit.Action) []audit.Event {
	t.Helper()
	events, err := audit.ListEvents(server.DB, audit.Filter{Action: action})
	require.NoError(t, err)
	return events
}

// assertAudited checks the newest event of each action.
func assertAudited(t *testing.T, server *harness.Server, expectedActorID *uuid.UUID, expectedSubjectID uuid.UUID, actions ...audit.Action) {
	t.Helper()
	for _, action := range actions {
		events := listAuditEvents(t, server, action)
		require.NotEmpty(t, events, action)
		assert.Equal(t, expectedActorID, events[0].ActorID, action)
		assert.Equal(t, expectedSubjectID, events[0].SubjectID, action)
	}
}

func TestAuditLogIsAppendOnly(t *testing.T) {
	server := harness.NewServer(t)
	server.CreateAdmin()

	for _, statement := range []string{"UPDATE audit_events SET actor_id = NULL", "DELETE FROM audit_events", "TRUNCATE audit_events"} {
		assert.ErrorContains(t, server.DB.Exec(statement).Error, "append-only", statement)
	}
}

func TestAuditLogRecordsSignInsAndPasswordChanges(t *testing.T) {
	server := harness.NewServer(t)
	user := server.NewClient().RegisterUser("Dana")
	sessionID := harness.Decode[httpapi.SessionList](user.Get("/me/sessions")).Items[0].ID

	sendSignIn(user.Client, user.Email, "incorrect")
	user.Put("/me/password", JSON{"currentPassword": harness.Password, "newPassword": replacementPassword}).RequireSuccess()
	user.Post("/auth/logout", nil).RequireSuccess()
	sendResetCode(user, requestResetCode(server, user)).RequireSuccess()

	assertAudited(t, server, nil, user.ID, audit.SignInFailed)
	assertAudited(t, server, &user.ID, sessionID, audit.SignedIn, audit.SessionEnded)
	assertAudited(t, server, &user.ID, user.ID, audit.UserRegistered, audit.PasswordChanged, audit.PasswordReset)
}

func TestAuditLogRecordsMembershipAndRoleChanges(t *testing.T) {
	s := newHospitalTeamScenario(t)

	s.requestAccess()
	s.admin.Delete(buildTeamMemberPath(s.member) + "/bed-manager").RequireSuccess()
	s.admin.Delete(buildTeamMemberPath(s.manager) + "/bed-manager").RequireSuccess()
	s.admin.Put(buildTeamMemberPath(s.member)+"/admin", nil).RequireSuccess()
	s.admin.Delete(buildTeamMemberPath(s.member)).RequireSuccess()
	s.admin.Post("/team/invite-code", nil).RequireSuccess()

	assertAudited(t, s.server, &s.admin.ID, getOwnTeam(s.admin).ID, audit.TeamCreated, audit.InviteCodeReplaced)
	assertAudited(t, s.server, &s.member.ID, s.member.ID, audit.MemberJoined, audit.BedManagerRequested)
	assertAudited(t, s.server, &s.admin.ID, s.member.ID, audit.BedManagerDenied, audit.AdminAppointed, audit.MemberRemoved)
	assertAudited(t, s.server, &s.admin.ID, s.manager.ID, audit.BedManagerApproved, audit.BedManagerRevoked)
}

func TestAuditLogOmitsRoleChangesWithoutEffect(t *testing.T) {
	server := harness.NewServer(t)
	admin := server.CreateAdmin()

	admin.Put(buildTeamMemberPath(admin)+"/admin", nil).RequireSuccess()
	admin.Delete(buildTeamMemberPath(admin) + "/bed-manager").RequireSuccess()

	assert.Empty(t, listAuditEvents(t, server, audit.AdminAppointed))
	assert.Empty(t, listAuditEvents(t, server, audit.BedManagerDenied))
}

func TestAuditLogRecordsClaimsAndPublishes(t *testing.T) {
	s := newHospitalTeamScenario(t)

	s.sendPublish(s.manager.Client).RequireSuccess()
	s.sendPublish(s.createFeedClient()).RequireSuccess()
	require.NoError(t, s.server.App.Services.Teams.UnlinkHospital(t.Context(), s.hospital.SourceID))

	assertAudited(t, s.server, &s.admin.ID, s.hospital.ID, audit.HospitalClaimed)
	assertAudited(t, s.server, &s.manager.ID, s.hospital.ID, audit.StatusPublished, audit.APIKeyCreated, audit.FeedPublished)
	assertAudited(t, s.server, nil, s.hospital.ID, audit.ClaimCodeCreated, audit.HospitalUnlinked, audit.APIKeyRevoked)
	assertAudited(t, s.server, nil, s.manager.ID, audit.BedManagerRevoked)
}

func TestAuditLogRecordsNoteSharingAndDeletion(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	note := user.CreateNote(user.CreateProject(nil).ID, JSON{"text": "Called", "visibility": "team"})
	path := "/projects/" + note.ProjectID.String() + "/notes/" + note.ID.String()

	user.Patch(path, JSON{"visibility": "private"}).RequireSuccess()
	user.Delete(path).RequireSuccess()

	assertAudited(t, server, &user.ID, note.ID, audit.NoteShared, audit.NoteUnshared, audit.NoteDeleted)
}

func TestAuditLogRecordsAccountDeletion(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	teamID := getOwnTeam(user).ID

	user.Post("/me/deletion", nil).RequireSuccess()
	user.SignIn().Delete("/me/deletion").RequireSuccess()
	completeAccountDeletion(server, user.SignIn())

	assertAudited(t, server, &user.ID, user.ID, audit.DeletionRequested, audit.DeletionCancelled)
	assertAudited(t, server, nil, user.ID, audit.UserDeleted)
	assertAudited(t, server, nil, teamID, audit.TeamArchived)
}
