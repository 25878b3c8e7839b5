package api_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

const (
	replacementPassword = "another long password"
	unregisteredEmail   = "nobody@hospital.example"
)

var resetCodePattern = regexp.MustCompile(`\b\d{8}\b`)

// hospitalTeamScenario is a team that has claimed a reporting hospital, with one user of each role.
type hospitalTeamScenario struct {
	server                 *harness.Server
	hospital               model.Hospital
	admin, manager, member harness.User
}

func newHospitalTeamScenario(t *testing.T) hospitalTeamScenario {
	t.Helper()
	server := harness.NewServer(t)
	hospital := server.SeedHospital(fixture.Hospital{
		Specialties: model.Specialties{"cardiology"}, Units: []fixture.Unit{{BedType: model.BedTypeICU, OpenBeds: 3}},
	})
	admin, manager := server.CreateHospitalTeam(hospital)
	return hospitalTeamScenario{server: server, hospital: hospital, admin: admin, manager: manager, member: admin.AddMember()}
}

func (s hospitalTeamScenario) sendPublish(client harness.Client) harness.Response {
	return client.Post("/hospitals/"+s.hospital.ID.String()+"/beds", JSON{"units": []JSON{{"bedType": "icu", "totalBeds": 10, "openBeds": 0}}})
}

func (s hospitalTeamScenario) createFeedClient() harness.Client {
	feed := s.server.NewClient()
	feed.Token = harness.Decode[httpapi.CreatedAPIKey](s.manager.Post("/hospitals/"+s.hospital.ID.String()+"/api-key", nil)).APIKey
	return feed
}

func getOwnProfile(user harness.User) httpapi.User {
	return harness.Decode[httpapi.User](user.Get("/me"))
}

func getOwnTeam(user harness.User) httpapi.Team {
	return harness.Decode[httpapi.Team](user.Get("/team"))
}

func buildTeamMemberPath(user harness.User) string { return "/team/members/" + user.ID.String() }

func sendSignIn(client harness.Client, email, password string) harness.Response {
	return client.Post("/auth/login", JSON{"email": email, "password": password})
}

func requireSessionEnded(user harness.User) {
	user.T.Helper()
	user.Get("/me").RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
}

// receiveLatestMail waits for pending deliveries and returns the newest mail to the address.
func receiveLatestMail(t *testing.T, server *harness.Server, address string) harness.ReceivedMail {
	t.Helper()
	server.WaitForOutbox()
	mails := server.SMTP.ListMailsTo(address)
	require.NotEmpty(t, mails)
	return mails[len(mails)-1]
}

func requestResetCode(server *harness.Server, user harness.User) string {
	user.T.Helper()
	server.WaitForOutbox()
	user.Post("/auth/password-reset", JSON{"email": user.Email}).RequireSuccess()
	code := resetCodePattern.FindString(receiveLatestMail(user.T, server, user.Email).Text)
	require.NotEmpty(user.T, code)
	return code
}

func sendResetCode(user harness.User, code string) harness.Response {
	return user.Post("/auth/password-reset/confirm", JSON{"email": user.Email, "code": code, "password": replacementPassword})
}

func issueClaimCode(t *testing.T, server *harness.Server, hospital model.Hospital) string {
	t.Helper()
	claimCode, err := server.App.Services.Teams.CreateClaimCode(t.Context(), hospital.SourceID)
	require.NoError(t, err)
	return claimCode
}

// dumpEveryTable returns the rows of each table as text, by table name.
func dumpEveryTable(t *testing.T, server *harness.Server) map[string]string {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	require.Contains(t, tables, "users")
	contentByTable := map[string]string{}
	for _, table := range tables {
		var content string
		query := server.DB.Table(table + " AS entry").Select("coalesce(string_agg(entry::text, ' ' ORDER BY entry::text), '')")
		require.NoError(t, query.Scan(&content).Error)
		contentByTable[table] = content
	}
	return contentByTable
}

func requireAbsentFromEveryTable(t *testing.T, server *harness.Server, texts ...string) {
	t.Helper()
	for table, content := range dumpEveryTable(t, server) {
		for _, text := range texts {
			require.NotContains(t, content, text, "table %s", table)
		}
	}
}
