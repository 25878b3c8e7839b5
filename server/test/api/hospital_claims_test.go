package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

type claimScenario struct {
	server    *harness.Server
	hospital  model.Hospital
	admin     harness.User
	claimCode string
}

func newClaimScenario(t *testing.T) claimScenario {
	t.Helper()
	server := harness.NewServer(t)
	hospital := server.SeedHospital(fixture.Hospital{})
	return claimScenario{server: server, hospital: hospital, admin: server.CreateAdmin(), claimCode: issueClaimCode(t, server, hospital)}
}

func sendClaimCode(admin harness.User, claimCode string) harness.Response {
	return admin.Post("/team/hospitals", JSON{"claimCode": claimCode})
}

func TestClaimCodeLinksHospitalWhateverItsCaseAndSeparators(t *testing.T) {
	s := newClaimScenario(t)

	sendClaimCode(s.admin, strings.ToLower(strings.ReplaceAll(s.claimCode, "-", " "))).RequireSuccess()

	hospitals := getOwnTeam(s.admin).Hospitals
	require.Len(t, hospitals, 1)
	assert.Equal(t, s.hospital.ID, hospitals[0].ID)
}

func TestClaimCodeWorksOnce(t *testing.T) {
	s := newClaimScenario(t)
	sendClaimCode(s.admin, s.claimCode).RequireSuccess()

	sendClaimCode(s.server.CreateAdmin(), s.claimCode).RequireError(http.StatusNotFound, model.CodeInvalidClaimCode)
}

func TestClaimCodeExpiresAfter14Days(t *testing.T) {
	s := newClaimScenario(t)
	s.server.Clock.Advance(14 * 24 * time.Hour)

	sendClaimCode(s.admin.SignIn(), s.claimCode).RequireError(http.StatusNotFound, model.CodeInvalidClaimCode)
}

func TestNewClaimCodeReplacesEarlierOne(t *testing.T) {
	s := newClaimScenario(t)

	claimCode := issueClaimCode(t, s.server, s.hospital)

	sendClaimCode(s.admin, s.claimCode).RequireError(http.StatusNotFound, model.CodeInvalidClaimCode)
	sendClaimCode(s.admin, claimCode).RequireSuccess()
}

func TestAdminCannotGrantAccessToUnclaimedHospital(t *testing.T) {
	s := newClaimScenario(t)

	response := s.admin.Put(buildTeamMemberPath(s.admin)+"/bed-manager", JSON{"hospitalId": s.hospital.ID})

	response.RequireError(http.StatusForbidden, model.CodeForbidden)
}

func (s hospitalTeamScenario) requestAccess() {
	s.member.Post("/me/bed-manager-request", JSON{"hospitalId": s.hospital.ID}).RequireSuccess()
}

func TestBedManagerRequestGrantsNoAccess(t *testing.T) {
	s := newHospitalTeamScenario(t)

	s.requestAccess()

	assert.Equal(t, &s.hospital.ID, getOwnProfile(s.member).RequestedHospitalID)
	s.sendPublish(s.member.Client).RequireError(http.StatusForbidden, model.CodeForbidden)
}

func TestApprovalMakesRequesterBedManager(t *testing.T) {
	s := newHospitalTeamScenario(t)
	expected := getOwnProfile(s.member)
	expected.Role, expected.HospitalID = model.RoleBedManager, &s.hospital.ID
	s.requestAccess()

	s.admin.Put(buildTeamMemberPath(s.member)+"/bed-manager", JSON{"hospitalId": s.hospital.ID}).RequireSuccess()

	assert.Equal(t, expected, getOwnProfile(s.member))
}

func TestAdminWhoApprovesThemselvesStaysAdmin(t *testing.T) {
	s := newHospitalTeamScenario(t)

	s.admin.Put(buildTeamMemberPath(s.admin)+"/bed-manager", JSON{"hospitalId": s.hospital.ID}).RequireSuccess()

	assert.Equal(t, model.RoleAdmin, getOwnProfile(s.admin).Role)
	s.sendPublish(s.admin.Client).RequireSuccess()
}

func TestDenialClearsBedManagerRequest(t *testing.T) {
	s := newHospitalTeamScenario(t)
	expected := getOwnProfile(s.member)
	s.requestAccess()

	s.admin.Delete(buildTeamMemberPath(s.member) + "/bed-manager").RequireSuccess()

	assert.Equal(t, expected, getOwnProfile(s.member))
}

func TestRevocationMakesBedManagerCoordinator(t *testing.T) {
	s := newHospitalTeamScenario(t)

	s.admin.Delete(buildTeamMemberPath(s.manager) + "/bed-manager").RequireSuccess()

	assert.Equal(t, model.RoleCoordinator, getOwnProfile(s.manager).Role)
	s.sendPublish(s.manager.Client).RequireError(http.StatusForbidden, model.CodeForbidden)
}

func TestUnlinkingHospitalEndsEveryAccessToIt(t *testing.T) {
	s := newHospitalTeamScenario(t)
	feed := s.createFeedClient()
	s.requestAccess()

	require.NoError(t, s.server.App.Services.Teams.UnlinkHospital(t.Context(), s.hospital.SourceID))

	s.sendPublish(s.manager.Client).RequireError(http.StatusForbidden, model.CodeForbidden)
	s.sendPublish(feed).RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
	assert.Nil(t, getOwnProfile(s.member).RequestedHospitalID)
	assert.Empty(t, getOwnTeam(s.admin).Hospitals)
}
