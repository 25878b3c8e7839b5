package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/model"
	"wardline/server/test/harness"
)

func createTwoAdmins(server *harness.Server) (first, second harness.User) {
	first = server.CreateAdmin()
	second = first.AddMember()
	first.Put(buildTeamMemberPath(second)+"/admin", nil).RequireSuccess()
	return first, second
}

func TestAdminsWhoRemoveEachOtherLeaveOneAdmin(t *testing.T) {
	server := harness.NewServer(t)
	first, second := createTwoAdmins(server)
	lock := server.AcquireRowLock("teams", getOwnTeam(first).ID)
	firstResponse := lock.SendBlocked(first.Client, http.MethodDelete, buildTeamMemberPath(second), nil)
	secondResponse := lock.SendBlocked(second.Client, http.MethodDelete, buildTeamMemberPath(first), nil)

	lock.Release()

	firstResponse.RequireSuccess()
	secondResponse.RequireError(http.StatusForbidden, model.CodeTeamRequired)
	assert.Equal(t, model.RoleAdmin, getOwnProfile(first).Role)
}

func TestAdminsWhoLeaveConcurrentlyLeaveOneAdmin(t *testing.T) {
	server := harness.NewServer(t)
	first, second := createTwoAdmins(server)
	first.AddMember()
	lock := server.AcquireRowLock("teams", getOwnTeam(first).ID)
	firstResponse := lock.SendBlocked(first.Client, http.MethodDelete, buildTeamMemberPath(first), nil)
	secondResponse := lock.SendBlocked(second.Client, http.MethodDelete, buildTeamMemberPath(second), nil)

	lock.Release()

	firstResponse.RequireSuccess()
	secondResponse.RequireError(http.StatusConflict, model.CodeLastAdmin)
}

func TestAdminRemovedAfterAuthenticationCannotObtainNewInviteCode(t *testing.T) {
	server := harness.NewServer(t)
	first, second := createTwoAdmins(server)
	teams := server.App.Services.Teams
	actor, err := server.App.Services.Sessions.Authenticate(t.Context(), second.Token)
	require.NoError(t, err)

	first.Delete(buildTeamMemberPath(second)).RequireSuccess()

	_, getError := teams.Get(t.Context(), actor)
	_, replaceError := teams.ReplaceInviteCode(t.Context(), actor)
	inviteError := teams.Invite(t.Context(), actor, second.Email, "192.0.2.1")
	for method, err := range map[string]error{"Get": getError, "ReplaceInviteCode": replaceError, "Invite": inviteError} {
		assert.True(t, model.HasCode(err, model.CodeTeamRequired), "%s returned %v", method, err)
	}
}

func TestConcurrentJoinsStopAt500Members(t *testing.T) {
	server := harness.NewServer(t)
	team := getOwnTeam(server.CreateAdmin())
	require.NoError(t, server.DB.Exec(`
		INSERT INTO users (email, password_hash, display_name, team_id, joined_team_at, created_at)
		SELECT number || '@hospital.example', '', 'Member', ?, now(), now() FROM generate_series(2, 499) number`, team.ID).Error)
	first, second := server.NewClient().RegisterUser("Dana"), server.NewClient().RegisterUser("Lee")
	lock := server.AcquireRowLock("teams", team.ID)
	firstResponse := lock.SendBlocked(first.Client, http.MethodPost, "/teams/join", JSON{"inviteCode": team.InviteCode})
	secondResponse := lock.SendBlocked(second.Client, http.MethodPost, "/teams/join", JSON{"inviteCode": team.InviteCode})

	lock.Release()

	firstResponse.RequireSuccess()
	secondResponse.RequireError(http.StatusConflict, model.CodeTeamFull)
	assert.Equal(t, 500, server.CountRows("users", "team_id = ?", team.ID))
}

func TestUserCannotJoinTwoTeamsConcurrently(t *testing.T) {
	server := harness.NewServer(t)
	team := getOwnTeam(server.CreateAdmin())
	user := server.NewClient().RegisterUser("Dana")
	lock := server.AcquireRowLock("teams", team.ID)
	response := lock.SendBlocked(user.Client, http.MethodPost, "/teams/join", JSON{"inviteCode": team.InviteCode})
	user.Post("/teams/join", JSON{"teamName": "Night shift"}).RequireSuccess()

	lock.Release()

	response.RequireError(http.StatusConflict, model.CodeAlreadyInTeam)
}

func TestRemovalDuringAccountDeletionDoesNotDeadlock(t *testing.T) {
	server := harness.NewServer(t)
	admin := server.CreateAdmin()
	member := admin.AddMember()
	member.Post("/me/deletion", nil).RequireSuccess()
	lock := server.AcquireRowLock("teams", getOwnTeam(admin).ID)
	removal := lock.SendBlocked(admin.Client, http.MethodDelete, buildTeamMemberPath(member), nil)
	server.Clock.Advance(accountDeletionDelay)
	lock.StartBlocked(func() error { return server.App.Services.Accounts.DeleteDueAccounts(t.Context()) })

	lock.Release()

	removal.RequireSuccess()
	server.RunScheduledTasks()
	assert.Zero(t, server.CountRows("users", "id = ?", member.ID))
}
