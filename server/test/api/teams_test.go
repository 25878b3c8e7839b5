package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/harness"
)

func sendJoinAsNewUser(server *harness.Server, inviteCode string) harness.Response {
	return server.NewClient().RegisterUser("Lee").Post("/teams/join", JSON{"inviteCode": inviteCode})
}

func TestTeamCreatorBecomesAdmin(t *testing.T) {
	user := harness.NewServer(t).NewClient().RegisterUser("Dana")

	team := harness.Decode[httpapi.Team](user.Post("/teams/join", JSON{"teamName": "Night shift"}))

	profile := getOwnProfile(user)
	assert.Equal(t, model.RoleAdmin, profile.Role)
	assert.Equal(t, &team.ID, profile.TeamID)
}

func TestInviteCodeIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	server := harness.NewServer(t)
	team := getOwnTeam(server.CreateAdmin())

	response := sendJoinAsNewUser(server, " "+strings.ToLower(*team.InviteCode)+" ")

	assert.Equal(t, team.ID, harness.Decode[httpapi.Team](response).ID)
}

func TestOnlyAdminsSeeInviteCode(t *testing.T) {
	admin := harness.NewServer(t).CreateAdmin()

	assert.Regexp(t, `^[A-HJKMNP-Z2-9]{6}$`, *getOwnTeam(admin).InviteCode)
	assert.Nil(t, getOwnTeam(admin.AddMember()).InviteCode)
}

func TestReplacedInviteCodeIsRefused(t *testing.T) {
	server := harness.NewServer(t)
	admin := server.CreateAdmin()
	oldCode := *getOwnTeam(admin).InviteCode

	team := harness.Decode[httpapi.Team](admin.Post("/team/invite-code", nil))

	sendJoinAsNewUser(server, oldCode).RequireError(http.StatusNotFound, model.CodeInvalidInviteCode)
	sendJoinAsNewUser(server, *team.InviteCode).RequireSuccess()
}

func TestSuspendedTeamTakesNoMember(t *testing.T) {
	server := harness.NewServer(t)
	team := getOwnTeam(server.CreateAdmin())

	require.NoError(t, server.App.Services.Teams.Suspend(t.Context(), team.ID))

	sendJoinAsNewUser(server, *team.InviteCode).RequireError(http.StatusNotFound, model.CodeInvalidInviteCode)
}

func TestLastAdminCannotLeaveOtherMembers(t *testing.T) {
	admin := harness.NewServer(t).CreateAdmin()
	admin.AddMember()

	admin.Delete(buildTeamMemberPath(admin)).RequireError(http.StatusConflict, model.CodeLastAdmin)
}

func TestAdminLeavesAfterAppointingAnother(t *testing.T) {
	admin := harness.NewServer(t).CreateAdmin()
	member := admin.AddMember()
	admin.Put(buildTeamMemberPath(member)+"/admin", nil).RequireSuccess()

	admin.Delete(buildTeamMemberPath(admin)).RequireSuccess()

	members := getOwnTeam(member).Members
	require.Len(t, members, 1)
	assert.Equal(t, model.RoleAdmin, members[0].Role)
}

func TestTeamWithoutMembersIsArchived(t *testing.T) {
	s := newHospitalTeamScenario(t)
	s.admin.WatchHospital(s.admin.CreateProject(nil).ID, s.hospital.ID)

	for _, user := range []harness.User{s.member, s.manager, s.admin} {
		user.Delete(buildTeamMemberPath(user)).RequireSuccess()
	}

	var team model.Team
	require.NoError(t, s.server.DB.Take(&team).Error)
	sendJoinAsNewUser(s.server, team.InviteCode).RequireError(http.StatusNotFound, model.CodeInvalidInviteCode)
	assert.Zero(t, s.server.CountRows("hospitals", "team_id IS NOT NULL"))
	assert.Zero(t, s.server.CountRows("watches", "true"))
}

// runForRemovalAndLeaving runs the test for both ways in which the bed manager's membership can end.
func runForRemovalAndLeaving(t *testing.T, test func(t *testing.T, s hospitalTeamScenario, endMembership func())) {
	t.Parallel()
	t.Run("removed", func(t *testing.T) {
		s := newHospitalTeamScenario(t)
		test(t, s, func() { s.admin.Delete(buildTeamMemberPath(s.manager)).RequireSuccess() })
	})
	t.Run("left", func(t *testing.T) {
		s := newHospitalTeamScenario(t)
		test(t, s, func() { s.manager.Delete(buildTeamMemberPath(s.manager)).RequireSuccess() })
	})
}

func TestFormerMemberLosesSessionsAndSockets(t *testing.T) {
	runForRemovalAndLeaving(t, func(t *testing.T, s hospitalTeamScenario, endMembership func()) {
		socket := s.manager.SignIn().OpenSocket()

		endMembership()

		requireSessionEnded(s.manager)
		assert.Equal(t, 4401, socket.ReceiveCloseCode())
	})
}

func TestFormerMemberCannotPublish(t *testing.T) {
	runForRemovalAndLeaving(t, func(_ *testing.T, s hospitalTeamScenario, endMembership func()) {
		feed := s.createFeedClient()

		endMembership()

		s.sendPublish(s.manager.SignIn().Client).RequireError(http.StatusForbidden, model.CodeForbidden)
		s.sendPublish(feed).RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
	})
}

func TestFormerMemberCannotRejoinWithOldInviteCode(t *testing.T) {
	runForRemovalAndLeaving(t, func(_ *testing.T, s hospitalTeamScenario, endMembership func()) {
		oldCode := getOwnTeam(s.admin).InviteCode

		endMembership()

		s.manager.SignIn().Post("/teams/join", JSON{"inviteCode": oldCode}).RequireError(http.StatusNotFound, model.CodeInvalidInviteCode)
	})
}

func TestProjectsOfFormerMemberPassToAdminUnassigned(t *testing.T) {
	runForRemovalAndLeaving(t, func(t *testing.T, s hospitalTeamScenario, endMembership func()) {
		path := "/projects/" + s.manager.CreateProject(nil).ID.String()
		s.manager.Patch(path, JSON{"assigneeId": s.manager.ID}).RequireSuccess()

		endMembership()

		project := harness.Decode[httpapi.Project](s.admin.Get(path))
		assert.Equal(t, &s.admin.ID, project.OwnerID)
		assert.Nil(t, project.AssigneeID)
	})
}

func TestAlertsOfFormerMemberAreDeleted(t *testing.T) {
	runForRemovalAndLeaving(t, func(t *testing.T, s hospitalTeamScenario, endMembership func()) {
		s.admin.WatchHospital(s.admin.CreateProject(nil).ID, s.hospital.ID)
		s.sendPublish(s.manager.Client).RequireSuccess()

		endMembership()

		assert.Zero(t, s.server.CountRows("alerts", "user_id = ?", s.manager.ID))
		assert.Equal(t, 2, s.server.CountRows("alerts", "true"))
	})
}
