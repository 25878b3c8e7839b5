package api_test

import (
	"encoding/hex"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/model"
	"wardline/server/internal/outbox"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
	"wardline/server/test/localenv"
)

func TestCredentialsAreStoredOnlyAsHashes(t *testing.T) {
	s := newHospitalTeamScenario(t)
	claimCode := issueClaimCode(t, s.server, s.server.SeedHospital(fixture.Hospital{}))
	credentials := []string{
		harness.Password, s.member.Token, requestResetCode(s.server, s.member), s.createFeedClient().Token,
		claimCode, strings.ReplaceAll(claimCode, "-", ""),
	}

	for _, credential := range credentials {
		// PostgreSQL prints a bytea column in hexadecimal.
		requireAbsentFromEveryTable(t, s.server, credential, hex.EncodeToString([]byte(credential)))
	}
}

// sendMarkedRequests sends accepted and refused requests, and returns the sensitive values in them.
func (s hospitalTeamScenario) sendMarkedRequests() []string {
	const marker, latitude = "sensitive-marker", "42.987654"
	user := s.member
	user.Patch("/me", JSON{"displayName": marker}).RequireSuccess()
	user.Put("/me/push-token", JSON{"pushToken": marker}).RequireSuccess()
	user.Put("/me/password", JSON{"currentPassword": harness.Password, "newPassword": marker}).RequireSuccess()
	user.Post("/auth/password-reset", JSON{"email": user.Email}).RequireSuccess()
	project := user.CreateProject(JSON{"label": marker, "originName": marker, "originLat": json.Number(latitude)})
	user.CreateNote(project.ID, JSON{"text": marker, "visibility": "team"})
	user.WatchHospital(project.ID, s.hospital.ID)
	user.Get("/hospitals?bedType=icu&lng=0&lat=" + latitude).RequireSuccess()
	s.admin.Post("/team/invitations", JSON{"email": marker + "@hospital.example"}).RequireSuccess()
	feed := s.createFeedClient()
	s.sendPublish(feed).RequireSuccess()

	sendSignIn(user.Client, marker+"@hospital.example", marker).RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials)
	user.Get("/projects/" + marker).RequireInvalidField("id")
	user.Patch("/me", JSON{marker: marker}).RequireInvalidField(marker)
	// PostgreSQL's error for a violated constraint holds the whole row.
	require.NoError(user.T, s.server.DB.Exec("ALTER TABLE notes ADD CHECK (false) NOT VALID").Error)
	user.Post("/projects/"+project.ID.String()+"/notes", JSON{"text": marker}).RequireError(http.StatusInternalServerError, model.CodeInternal)
	return []string{marker, latitude, "@hospital.example", harness.Password, user.Token, feed.Token}
}

func TestLogsOutboxAndAuditLogHoldNoSensitiveValue(t *testing.T) {
	s := newHospitalTeamScenario(t)
	s.server.SMTP.IsDown.Store(true)

	sensitiveValues := s.sendMarkedRequests()

	harness.WaitUntil(t, "the failures are logged", func() bool {
		return strings.Contains(s.server.Log.String(), string(outbox.InvitationMail)) && strings.Contains(s.server.Log.String(), "request failed")
	})
	tables := dumpEveryTable(t, s.server)
	for _, content := range []string{s.server.Log.String(), tables["outbox_entries"], tables["audit_events"], tables["attempt_counters"]} {
		require.NotEmpty(t, content)
		for _, value := range sensitiveValues {
			assert.NotContains(t, content, value)
		}
	}
}

func TestJobPayloadsHoldOnlyOutboxEntryID(t *testing.T) {
	s := newHospitalTeamScenario(t)
	redisOptions, err := asynq.ParseRedisURI(localenv.GetRedisURL())
	require.NoError(t, err)
	inspector := asynq.NewInspector(redisOptions)
	defer inspector.Close()
	queues := []string{s.server.Database.Name + ":mail", s.server.Database.Name + ":push"}
	for _, queue := range queues {
		require.NoError(t, inspector.PauseQueue(queue))
	}

	s.sendMarkedRequests()

	harness.WaitUntil(t, "every entry is enqueued", func() bool { return s.server.CountRows("outbox_entries", "next_attempt_at = '-infinity'") == 0 })
	for _, queue := range queues {
		tasks, err := inspector.ListPendingTasks(queue)
		require.NoError(t, err)
		require.NotEmpty(t, tasks, queue)
		for _, task := range tasks {
			assert.Regexp(t, `^\d+$`, string(task.Payload), task.Type)
		}
	}
}
