package api_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

// indexClientFactories returns a function for each role that provides a client with that role.
func (s *operationScenario) indexClientFactories() map[string]func() harness.Client {
	// The other team's user has the most rights that a team can give: admin and bed manager of another hospital.
	otherHospital := s.server.SeedHospital(fixture.Hospital{})
	otherAdmin, _ := s.server.CreateHospitalTeam(otherHospital)
	otherAdmin.Put(buildTeamMemberPath(otherAdmin)+"/bed-manager", JSON{"hospitalId": otherHospital.ID}).RequireSuccess()

	suspendedAdmin := s.server.CreateAdmin()
	require.NoError(s.t, s.server.App.Services.Teams.Suspend(s.t.Context(), getOwnTeam(suspendedAdmin).ID))

	return map[string]func() harness.Client{
		"anonymous":             s.server.NewClient,
		"noTeam":                func() harness.Client { return s.server.NewClient().RegisterUser("Dana").Client },
		"member":                func() harness.Client { return s.member.Client },
		"admin":                 func() harness.Client { return s.admin.Client },
		"bedManager":            func() harness.Client { return s.manager.Client },
		"otherTeam":             func() harness.Client { return otherAdmin.SignIn().Client },
		"suspendedTeam":         func() harness.Client { return suspendedAdmin.SignIn().Client },
		"removedMember":         func() harness.Client { return s.createRemovedManager().Client },
		"removedMemberSignedIn": func() harness.Client { return s.createRemovedManager().SignIn().Client },
		"apiKey":                func() harness.Client { return s.createFeedClient() },
	}
}

func (s *operationScenario) createRemovedManager() harness.User {
	member := s.admin.AddMember()
	s.admin.Put(buildTeamMemberPath(member)+"/bed-manager", JSON{"hospitalId": s.hospital.ID}).RequireSuccess()
	s.admin.Delete(buildTeamMemberPath(member)).RequireSuccess()
	return member
}

// callerChangingOperations end the caller's sessions or change the caller's role.
var callerChangingOperations = []string{"signOut", "endSession", "changePassword", "requestDeletion", "joinTeam"}

func (s *operationScenario) renewSessions() {
	s.admin, s.manager, s.member = s.admin.SignIn(), s.manager.SignIn(), s.member.SignIn()
}

func TestEveryOperationAppliesItsAccessRuleToEveryRole(t *testing.T) {
	scenario := newOperationScenario(t)
	operations := scenario.listOperations()
	for role, provideClient := range scenario.indexClientFactories() {
		client := provideClient()
		for _, operation := range operations {
			path, body := scenario.buildValidInput(operation)

			response := client.Send(operation.method, path+"?"+operation.query, body)

			assert.Equal(t, operation.rule[role], readRefusalCode(t, response), "%s as %s", operation.OperationID, role)
			if slices.Contains(callerChangingOperations, operation.OperationID) {
				scenario.renewSessions()
				client = provideClient()
			}
		}
	}
}

// readRefusalCode returns "" for a successful response.
func readRefusalCode(t *testing.T, response harness.Response) model.ErrorCode {
	t.Helper()
	var body httpapi.ErrorResponse
	if response.Status >= http.StatusBadRequest {
		require.NoError(t, json.Unmarshal([]byte(response.Body), &body))
	}
	return body.Error.Code
}

func TestSuspendedTeamCannotPublishForItsOwnHospital(t *testing.T) {
	s := newHospitalTeamScenario(t)
	feed := s.createFeedClient()

	require.NoError(t, s.server.App.Services.Teams.Suspend(t.Context(), getOwnTeam(s.admin).ID))

	s.sendPublish(s.manager.Client).RequireError(http.StatusForbidden, model.CodeTeamSuspended)
	s.sendPublish(feed).RequireError(http.StatusForbidden, model.CodeTeamSuspended)
}
